import { appealOf } from '../ballot/appeal';
import { candidatesFor, type BallotWish } from '../ballot/candidates';
import { cautionsFor, withoutConflicts } from '../ballot/cautions';
import { countNeeds } from '../ballot/needs';
import { reasonFor } from '../ballot/reasonFor';
import type { Place } from '../places/records';

/**
 * The ballot's candidates and their appeal, each with a reason that is about the place alone.
 * Unlike a ballot, a suggestion never falls back on a place that conflicts with a diet.
 */
export function suitableCards(places: Place[], wish: BallotWish) {
  const needs = countNeeds(wish.members);
  return candidatesFor(withoutConflicts(places, needs), wish).map(place => {
    const card = {
      ...place,
      reason: reasonFor(place, [], needs),
      cautions: cautionsFor(place, needs),
    };
    return { card, appeal: appealOf(card, wish, needs) };
  });
}
