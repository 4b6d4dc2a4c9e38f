import { useState } from 'react';
import type { Group, Vote } from '../../../domain';
import { ballotsFeed, deckFeed } from '../../api/votes';
import { gather, useAppDispatch, useFeed } from '../../store';
import { BallotView } from '../ballot/BallotView';
import { beginDraft } from '../ballot/draftActions';
import { useDraftUnderWay } from '../ballot/useDraftUnderWay';
import { Stage } from '../components/Stage';
import { tooLateWords } from '../components/TooLateNotice';
import { VoteLoaded } from '../components/VoteLoaded';
import { LiveResults } from '../results/LiveResults';
import { useCloseAtDeadline } from '../useCloseAtDeadline';
import { useMyBallot } from '../useMyBallot';
import { useStepBack } from '../useStepBack';
import { voteKeyOf } from '../voteKeyOf';

/** The ballot while I have one to fill in, and otherwise live results. */
export function OpenVote({ vote, group }: { vote: Vote; group: Group }) {
  const dispatch = useAppDispatch();
  const key = voteKeyOf(vote);
  const deckSource = useFeed(deckFeed(key));
  const ballotsSource = useFeed(ballotsFeed(key));
  const source = gather({
    deck: deckSource,
    // The cards are enough to vote with.
    ballots:
      ballotsSource.status === 'offline'
        ? { ...ballotsSource, data: [] }
        : ballotsSource,
  });

  const mine = useMyBallot(key);
  const isVoting =
    useDraftUnderWay(vote.id, mine) !== undefined || mine.status === 'none';
  const isOver = useCloseAtDeadline(vote);
  const [isPeeking, setPeeking] = useState(false);
  const showsBallot = isVoting && !isPeeking && !isOver;
  useStepBack(isVoting && isPeeking && !isOver, openBallot);

  function openBallot() {
    setPeeking(false);
    if (!isVoting) {
      dispatch(beginDraft(vote, mine.latest, mine.latest?.choice));
    }
  }

  return (
    <VoteLoaded source={source} title={group.name}>
      {({ deck: { cards }, ballots }) => (
        <Stage name={showsBallot ? 'ballot' : 'results'}>
          {showsBallot ? (
            <BallotView
              vote={vote}
              group={group}
              cards={cards}
              mine={mine}
              onShowResults={() => setPeeking(true)}
            />
          ) : (
            <LiveResults
              vote={vote}
              group={group}
              cards={cards}
              ballots={ballots}
              mine={mine}
              isOver={isOver}
              tooLate={tooLateWords(mine, isVoting)}
              onVote={openBallot}
            />
          )}
        </Stage>
      )}
    </VoteLoaded>
  );
}
