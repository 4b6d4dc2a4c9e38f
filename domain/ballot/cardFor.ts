import type { Tastes } from '../accounts/records';
import type { Candidate } from './candidates';
import type { BallotCard } from './card';
import { cautionsFor } from './cautions';
import { countNeeds } from './needs';
import { reasonFor } from './reasonFor';

export const STARTERS_PICK = 'The starter’s pick';

/** A place with what it means to these diners. Given a card, it rewrites it for them. */
export function cardFor(
  place: Candidate & { reason?: string },
  members: Tastes[],
): BallotCard {
  const needs = countNeeds(members);
  return {
    ...place,
    reason:
      place.reason === STARTERS_PICK
        ? STARTERS_PICK
        : reasonFor(place, members, needs),
    cautions: cautionsFor(place, needs),
  };
}
