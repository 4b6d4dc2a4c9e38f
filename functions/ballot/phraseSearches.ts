import { difference } from 'es-toolkit';
import {
  conflictingTypes,
  countNeeds,
  FAST_FOOD,
  MINUTE,
  typesOfCuisine,
  type BallotWish,
  type Cuisine,
} from '../../domain';
import type { NearbySearch, TextSearch } from '../google/searches';
import { sharePriced } from './areFiltersStrict';

/** A search, with the types of place that it sets out to find. */
export type BallotSearch = (NearbySearch | TextSearch) & { types: string[] };

/** Google knows only what is open this minute, which is no help for a later meal. */
const MEAL_IS_NOW_WITHIN = 5 * MINUTE;
/** Naming prices loses the unpriced places, which pass our filter, so it must rule out a lot. */
const NAME_PRICES_BELOW = 0.5;

/** Puts as much of a wish as each of Google's two searches can take. */
export function phraseSearches(
  { members, filters, center, mealAt }: BallotWish,
  now: number,
) {
  const {
    radiusKm,
    minRating,
    priceMin: min,
    priceMax: max,
    fastFood,
  } = filters;
  const isFastFoodOnly = fastFood === 'only';
  const anyType = isFastFoodOnly ? FAST_FOOD : 'restaurant';
  const anyWords = isFastFoodOnly ? 'fast food' : 'restaurant';
  const withoutTypes = [
    ...conflictingTypes(countNeeds(members)),
    ...(fastFood === 'exclude' ? [FAST_FOOD] : []),
  ];
  const typesOf = (cuisine: Cuisine) =>
    difference(typesOfCuisine(cuisine), withoutTypes);

  return {
    suitsEveryone: (cuisine: Cuisine) => typesOf(cuisine).length > 0,

    nearby: (cuisines?: Cuisine[]): NearbySearch => ({
      method: 'nearby',
      center,
      radiusKm,
      types: cuisines?.flatMap(typesOf) ?? [anyType],
      withoutTypes,
    }),

    text(cuisine?: Cuisine): TextSearch & BallotSearch {
      const [type = anyType] = cuisine ? typesOf(cuisine) : [];
      return {
        method: 'text',
        center,
        radiusKm,
        types: [type],
        text: cuisine ? `${cuisine} ${anyWords}` : anyWords,
        type: isFastFoodOnly ? FAST_FOOD : type,
        // A cuisine is not held to its own type, so that its sub-types come too.
        onlyThatType: isFastFoodOnly || !cuisine,
        openNow:
          filters.openNow && Math.abs(mealAt - now) <= MEAL_IS_NOW_WITHIN,
        minRating,
        prices:
          sharePriced(filters) < NAME_PRICES_BELOW ? { min, max } : undefined,
      };
    },
  };
}
