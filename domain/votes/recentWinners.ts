import type { Group } from '../groups/records';
import type { Vote } from './records';

const WINNERS_REMEMBERED = 3;

/** A vote's first winner goes to the front. A changed one keeps that vote's position. */
export function rememberWinner(
  { recentWinners }: Pick<Group, 'recentWinners'>,
  vote: Pick<Vote, 'id' | 'winnerPlaceId' | 'mealAt'>,
  placeId: string,
) {
  const winner = { voteId: vote.id, placeId, mealAt: vote.mealAt };
  return vote.winnerPlaceId === null
    ? [winner, ...recentWinners].slice(0, WINNERS_REMEMBERED)
    : recentWinners.map(past => (past.voteId === vote.id ? winner : past));
}
