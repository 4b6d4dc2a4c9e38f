import type { Vote } from '../../../domain';
import { ballotsFeed, deckFeed, voteFeed } from '../../api/votes';
import { useFeed } from '../../store';
import { useDraftUnderWay } from '../ballot/useDraftUnderWay';
import { useCloseAtDeadline } from '../useCloseAtDeadline';
import { useMyBallot } from '../useMyBallot';
import { voteKeyOf } from '../voteKeyOf';
import { turnWords } from './turnWords';

/** Watches all that the ballot screen needs, so the phone holds a copy should it go offline. */
export function useOpenVote(vote: Vote) {
  const key = voteKeyOf(vote);
  useFeed(voteFeed(key));
  const deck = useFeed(deckFeed(key)).data;
  const ballots = useFeed(ballotsFeed(key)).data;
  const mine = useMyBallot(key);
  const hasDraft = useDraftUnderWay(vote.id, mine) !== undefined;
  const isTimeUp = useCloseAtDeadline(vote);

  return {
    key,
    cards: deck?.cards,
    isTimeUp,
    hasDraft,
    isMyTurn: (hasDraft || mine.status === 'none') && !isTimeUp,
    words: turnWords({
      votedCount: ballots?.length,
      memberCount: vote.memberIds.length,
      mine: mine.status,
      isTimeUp,
    }),
  };
}
