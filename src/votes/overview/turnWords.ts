import type { MyBallot } from '../useMyBallot';

interface Turnout {
  /** Unknown until the ballots have loaded. */
  votedCount: number | undefined;
  memberCount: number;
  mine: MyBallot['status'];
  isTimeUp: boolean;
}

function turnoutWords({ votedCount, memberCount }: Turnout) {
  return votedCount
    ? `${votedCount} of ${memberCount} ${votedCount === 1 ? 'has' : 'have'} voted.`
    : 'No votes yet.';
}

/** Where an open vote stands for this person: "3 of 5 have voted. Your turn." */
export function turnWords(turnout: Turnout) {
  const { votedCount, mine, isTimeUp } = turnout;
  if (mine === 'queued') {
    return 'Not counted yet. Your ballot is waiting to send.';
  }
  if (mine === 'refused') {
    return 'Your ballot didn’t go through.';
  }
  if (isTimeUp) {
    return 'Time’s up. The result is on its way.';
  }
  if (mine === 'counted') {
    return votedCount
      ? `${turnoutWords(turnout)} Yours is in.`
      : 'Yours is in.';
  }
  return votedCount === undefined
    ? 'The ballot is ready.'
    : `${turnoutWords(turnout)} Your turn.`;
}
