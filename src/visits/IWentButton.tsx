import { useState } from 'react';
import { visitFeed } from '../api/visits';
import { Button, toast } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAction, useFeed, useUserId } from '../store';

/** Puts a meal in History without any group, and asks how it was. */
export function IWentButton({ placeId }: { placeId: string }) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const adding = useAction('addVisit');
  const [visitId, setVisitId] = useState<string>();
  const visit = useFeed(visitId ? visitFeed(userId, visitId) : undefined).data;
  const isAdded = visit?.status === 'went';

  async function add() {
    const { reply, problem } = await adding.run({ placeId });
    if (problem) {
      toast(problem.message, { tone: 'error' });
    } else if (navigation.isFocused()) {
      setVisitId(reply.visitId);
      navigation.navigate('AfterDinner', reply);
    }
  }

  return (
    <Button
      grow
      variant="tinted"
      icon={isAdded ? 'checkmark-circle' : undefined}
      label={isAdded ? 'In History' : 'I went today'}
      onPress={add}
    />
  );
}
