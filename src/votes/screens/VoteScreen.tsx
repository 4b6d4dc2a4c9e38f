import { useState } from 'react';
import type { Group, Vote } from '../../../domain';
import { voteFeed } from '../../api/votes';
import { useGroup } from '../../groups/useGroup';
import { gather, useFeed, useIsLive } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { Stage } from '../components/Stage';
import { VoteLoaded } from '../components/VoteLoaded';
import { DecidedVote } from '../stages/DecidedVote';
import { OpenVote } from '../stages/OpenVote';
import { UnopenedVote } from '../stages/UnopenedVote';

export default function VoteScreen({ route: { params } }: ScreenProps<'Vote'>) {
  const voteSource = useFeed(voteFeed(params));
  const isLive = useIsLive(voteFeed(params));
  const groupSource = useGroup(params.groupId);

  const [seenOpenId, setSeenOpenId] = useState<string>();
  if (
    isLive &&
    voteSource.data?.status === 'open' &&
    seenOpenId !== params.voteId
  ) {
    setSeenOpenId(params.voteId);
  }

  function stageOf(vote: Vote, group: Group) {
    if (vote.result && vote.winnerPlaceId) {
      return (
        <DecidedVote
          vote={vote}
          group={group}
          result={vote.result}
          winnerId={vote.winnerPlaceId}
          sawItClose={seenOpenId === vote.id}
        />
      );
    }
    return vote.status === 'open' ? (
      <OpenVote vote={vote} group={group} />
    ) : (
      <UnopenedVote vote={vote} group={group} />
    );
  }

  return (
    <VoteLoaded
      source={gather({ vote: voteSource, group: groupSource })}
      title={groupSource.data?.name}
    >
      {({ vote, group }) => (
        <Stage key={vote.id} name={vote.status}>
          {stageOf(vote, group)}
        </Stage>
      )}
    </VoteLoaded>
  );
}
