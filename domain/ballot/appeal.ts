import { meanBy } from 'es-toolkit';
import { openStatus } from '../places/openingHours';
import type { Place } from '../places/records';
import type { BallotWish } from './candidates';
import type { BallotCard } from './card';
import { dietCateredFor, needsAtRisk } from './cautions';
import type { NeedCounts } from './needs';

const USUAL_RATING = 4;
const UNRATED = 3.5;
/** How many diners it takes for a rating to be half believed. */
const HALF_TRUST_COUNT = 40;

/** On the scale where a member's first favourite is worth 1. */
const worth = {
  star: 0.5,
  priceStep: -0.1,
  edgeOfCircle: -0.15,
  recentWinner: -0.4,
  closesSoon: -0.4,
  caution: -0.08,
  catersForDiet: 0.15,
};

/** A rating that few people gave is drawn toward the usual one. */
export function trustedRating({
  rating,
  ratingCount = HALF_TRUST_COUNT,
}: Pick<Place, 'rating' | 'ratingCount'>) {
  const trust = ratingCount / (ratingCount + HALF_TRUST_COUNT);
  return rating ? USUAL_RATING + trust * (rating - USUAL_RATING) : UNRATED;
}

/** How good a card is for the group, whoever loves its cuisine. */
export function appealOf(
  card: BallotCard,
  { members, filters, mealAt, recentWinnerIds = [] }: BallotWish,
  needs: NeedCounts,
) {
  const { priceLevel } = card;
  const priceSteps =
    priceLevel && members.length > 0
      ? meanBy(members, ({ defaultPrice = priceLevel }) =>
          Math.abs(defaultPrice - priceLevel),
        )
      : 0.5;
  const closesSoon =
    filters.openNow && openStatus(card, mealAt).state === 'closesSoon';
  return (
    worth.star * (trustedRating(card) - USUAL_RATING) +
    worth.priceStep * priceSteps +
    worth.edgeOfCircle * (card.distanceKm / filters.radiusKm) +
    worth.caution * needsAtRisk(card, needs).length +
    (closesSoon ? worth.closesSoon : 0) +
    (recentWinnerIds.includes(card.placeId) ? worth.recentWinner : 0) +
    (dietCateredFor(card, needs) ? worth.catersForDiet : 0)
  );
}
