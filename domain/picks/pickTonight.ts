import type { Tastes } from '../accounts/records';
import type { BallotWish } from '../ballot/candidates';
import type { BallotCard } from '../ballot/card';
import { withoutConflicts } from '../ballot/cautions';
import { defaultFilters } from '../ballot/filters';
import { countNeeds } from '../ballot/needs';
import { pickBallot } from '../ballot/pickBallot';
import type { Place, Point } from '../places/records';

const ROUNDS = 5;

export const tonightWish = (
  tastes: Tastes,
  center: Point,
  mealAt: number,
): BallotWish => ({
  members: [tastes],
  filters: defaultFilters,
  center,
  mealAt,
  size: 3,
  isVaried: true,
});

/** Small ballots for one, each leaving out the places and chains of those before. */
export function pickTonight(found: Place[], wish: BallotWish) {
  const places = withoutConflicts(found, countNeeds(wish.members));
  const rounds: BallotCard[][] = [];
  while (rounds.length < ROUNDS) {
    const leaveOutIds = rounds.flat().map(card => card.placeId);
    const cards = pickBallot({ ...wish, places, leaveOutIds });
    if (cards.length === 0) {
      break;
    }
    rounds.push(cards);
  }
  return rounds;
}
