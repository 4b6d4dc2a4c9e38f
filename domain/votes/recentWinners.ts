import { uniqWith } from 'es-toolkit';
import { isDinnerOver, isSameMeal } from '../dinners/attendance';
import type { Dinner } from '../dinners/records';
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

/** The winners whose meals are not over. Of two votes on one meal, the later stands. */
export const currentWinners = (
  { recentWinners }: Pick<Group, 'recentWinners'>,
  now: number,
) =>
  uniqWith(
    recentWinners.filter(winner => !isDinnerOver(winner, now)),
    isSameMeal,
  );

type Seating = Pick<Dinner, 'voteId' | 'mealAt' | 'isSkipped'>;

export interface DinnerChange {
  before: Seating;
  after: Seating;
}

/** A winner moves with its dinner, and goes when that is called off or given another place: Home sends people to it. */
export const followDinner = (
  winners: Group['recentWinners'],
  { before, after }: DinnerChange,
) =>
  winners.flatMap(winner => {
    if (winner.voteId === after.voteId && !after.isSkipped) {
      return { ...winner, mealAt: after.mealAt };
    }
    return winner.voteId === before.voteId ? [] : winner;
  });
