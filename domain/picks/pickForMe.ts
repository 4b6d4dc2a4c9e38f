import { groupBy, orderBy } from 'es-toolkit';
import { foodOf, type BallotWish } from '../ballot/candidates';
import type { BallotCard } from '../ballot/card';
import { defaultFilters } from '../ballot/filters';
import type { Point } from '../places/records';
import { opinionIn } from './history';
import { learnedTastes, learnPalate, type KnownDiner } from './learnPalate';
import { personalReason } from './personalReason';
import { suitableCards } from './suitableCards';

const PERSONAL_PICKS = 6;
/** What each better place of the same cuisine takes off, squared, so that no list is all one food. */
const SAME_FOOD_AGAIN = 0.06;

/** For any day, so opening hours rule nothing out. */
export const personalFilters = {
  ...defaultFilters,
  radiusKm: 3,
  openNow: false,
};

export const personalWish = (diner: KnownDiner, center: Point): BallotWish => ({
  members: [learnedTastes(learnPalate(diner))],
  filters: personalFilters,
  center,
  mealAt: diner.now,
  leaveOutIds: diner.history.traces
    .filter(trace => opinionIn(trace, diner.now).liking < 0)
    .map(trace => trace.placeId),
});

/** The places at hand that this person should like most, best first. */
export function pickForMe(diner: KnownDiner, center: Point): BallotCard[] {
  const palate = learnPalate(diner);
  const scored = suitableCards(diner.places, personalWish(diner, center)).map(
    ({ card, appeal }) => ({ card, score: appeal + palate.likingFor(card) }),
  );
  const bestFirst = (list: typeof scored) => orderBy(list, ['score'], ['desc']);
  const varied = Object.values(
    groupBy(bestFirst(scored), ({ card }) => foodOf(card)),
  ).flatMap(alike =>
    alike.map(({ card, score }, better) => ({
      card,
      score: score - SAME_FOOD_AGAIN * better ** 2,
    })),
  );
  return bestFirst(varied)
    .slice(0, PERSONAL_PICKS)
    .map(({ card }) => ({
      ...card,
      reason: personalReason(card, diner, palate) ?? card.reason,
    }));
}
