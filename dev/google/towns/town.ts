import { clamp, round } from 'es-toolkit';
import { FAST_FOOD, type Place, type Point } from '../../../domain';
import type { Dice } from './dice';

/** A place as the stand-in knows it. */
export interface Listing extends Omit<Place, 'photoRefs' | 'fetchedAt'> {
  photoCount: number;
}

export interface Town {
  name: string;
  center: Point;
  /** What must be said wherever its places are shown. */
  credit: string;
  listingsAround(center: Point): Listing[];
  listing(placeId: string): Listing | undefined;
}

const dearTypes = [
  'steak_house',
  'french_restaurant',
  'fine_dining_restaurant',
];

function priceShares(types: string[]) {
  if (types.includes(FAST_FOOD) || types.includes('cafe')) {
    return [80, 20];
  }
  return types.some(type => dearTypes.includes(type))
    ? [0, 20, 50, 30]
    : [24, 56, 16, 4];
}

/** Made-up popularity, rating and price. Little-known places are the ones that lack them. */
export function madeUpReputation(dice: Dice, types: string[]) {
  const ratingCount = Math.round(
    Math.exp(dice.between(0.5, 4.2) + dice.between(0.5, 4.2)),
  );
  const isLittleKnown = ratingCount < 25;
  const stars = dice.between(1.6, 2.5) + dice.between(1.8, 2.5);
  const rating = round(
    clamp(stars - (types.includes(FAST_FOOD) ? 0.3 : 0), 1, 5),
    1,
  );
  const priceLevel = dice.weighted(
    priceShares(types).map((share, index) => [index + 1, share] as const),
  );
  return {
    ...(!dice.chance(isLittleKnown ? 0.25 : 0) && { rating, ratingCount }),
    ...(!dice.chance(isLittleKnown ? 0.4 : 0.04) && { priceLevel }),
    photoCount: dice.chance(isLittleKnown ? 0.25 : 0.01)
      ? 0
      : dice.pick([3, 6, 10]),
  };
}

/** Google adds these to every place that serves food. */
export const withGeneralTypes = (types: string[]) => [
  ...new Set([
    ...types,
    ...(types.includes('cafe') ? [] : ['restaurant']),
    'food',
    'point_of_interest',
    'establishment',
  ]),
];
