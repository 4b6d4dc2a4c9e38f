import { useState } from 'react';
import type { Group } from '../../../domain';
import { Button, ListRow, Sheet } from '../../components';
import { groupDish } from '../../groups/groupDish';
import { sizeWords } from '../../groups/groupWords';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens New vote, asking which group only when there is more than one. */
export function StartVoteButton({ groups }: { groups: Group[] }) {
  const navigation = useAppNavigation();
  const [isAsking, setAsking] = useState(false);
  const only = groups.length === 1 ? groups[0] : undefined;

  function startIn({ id }: Group) {
    setAsking(false);
    navigation.navigate('NewVote', { groupId: id });
  }

  return (
    <>
      <Button
        small
        label="New vote"
        onPress={() => (only ? startIn(only) : setAsking(true))}
      />
      <Sheet
        visible={isAsking}
        title="Who’s eating?"
        onClose={() => setAsking(false)}
      >
        {groups.map(group => (
          <ListRow
            key={group.id}
            title={group.name}
            subtitle={sizeWords(group)}
            dish={groupDish(group)}
            chevron
            onPress={() => startIn(group)}
          />
        ))}
      </Sheet>
    </>
  );
}
