import { compact } from 'es-toolkit';
import { useState } from 'react';
import { likelySharers } from '../../../domain';
import { dinnerFeed } from '../../api/dinners';
import { ballotsFeed } from '../../api/votes';
import { Header, Loaded, Screen } from '../../components';
import { useGroup } from '../../groups/useGroup';
import { useFeed, useUserId } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { SplitEditor } from '../editor/SplitEditor';

export default function NewSplitScreen({ route }: ScreenProps<'NewSplit'>) {
  const { groupId, dinnerId } = route.params;
  const userId = useUserId();
  const group = useGroup(groupId);
  const dinner = useFeed(
    dinnerId ? dinnerFeed({ groupId, dinnerId }) : undefined,
  );
  const voteId = dinner.data?.voteId;
  const ballots = useFeed(
    voteId ? ballotsFeed({ groupId, voteId }) : undefined,
  );
  const awaited = compact([dinnerId && dinner, voteId && ballots]).find(
    ({ status }) => status !== 'ready',
  );

  // The form opens on who probably ate, and nothing heard later takes it away.
  const [sharerIds, setSharerIds] = useState<string[]>();
  if (!sharerIds && group.data && !awaited) {
    setSharerIds(
      likelySharers(group.data.memberIds, userId, dinner.data, ballots.data),
    );
  }

  return group.data && sharerIds ? (
    <SplitEditor
      group={group.data}
      dinner={dinner.data}
      sharerIds={sharerIds}
    />
  ) : (
    <Screen header={<Header title="Split the bill" leave="close" />}>
      <Loaded<unknown> source={awaited ?? group} />
    </Screen>
  );
}
