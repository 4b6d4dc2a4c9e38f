import { difference, intersection, uniq } from 'es-toolkit';
import {
  type BallotWish,
  conflictingTypes,
  countNeeds,
  type Cuisine,
  FAST_FOOD,
  MINUTE,
  typesOfCuisine,
} from '../../domain';
import type { NearbySearch, TextSearch } from '../google/searches';
import { areFiltersStrict } from './areFiltersStrict';
import { mostPleasingFirst, shareOutCuisines } from './shareOutCuisines';

export type BallotSearch = NearbySearch | TextSearch;

const OPENING_SEARCHES = 3;
const ANY_RESTAURANT = 'restaurant';
/** Google knows only what is open this minute, which is no help for a later meal. */
const MEAL_IS_NOW_WITHIN = 5 * MINUTE;

/** The searches that suit a wish: those to open with, all at once, and those to fall back on, best first. */
export function searchesFor(wish: BallotWish, now: number) {
  const { members, filters, center, mealAt } = wish;
  const { radiusKm, minRating, priceMin, priceMax, fastFood } = filters;
  const isFastFoodOnly = fastFood === 'only';
  const withoutTypes = [
    ...conflictingTypes(countNeeds(members)),
    ...(fastFood === 'exclude' ? [FAST_FOOD] : []),
  ];
  const typesOf = (lot: Cuisine[]) =>
    difference(lot.flatMap(cuisine => typesOfCuisine(cuisine)), withoutTypes);

  const nearby = (types: string[]): NearbySearch => ({
    method: 'nearby',
    center,
    radiusKm,
    types,
    withoutTypes,
  });
  const text = (cuisine?: Cuisine): TextSearch => ({
    method: 'text',
    center,
    radiusKm,
    text: `${cuisine ?? ''} ${isFastFoodOnly ? 'fast food' : 'restaurant'}`.trim(),
    type: isFastFoodOnly
      ? FAST_FOOD
      : ((cuisine && typesOf([cuisine])[0]) ?? ANY_RESTAURANT),
    // A cuisine is not held to its own type, so that its sub-types come too.
    onlyThatType: isFastFoodOnly || !cuisine,
    openNow: filters.openNow && Math.abs(mealAt - now) <= MEAL_IS_NOW_WITHIN,
    minRating,
    prices:
      priceMin > 1 || priceMax < 4 ? { min: priceMin, max: priceMax } : undefined,
  });

  const isAnyCuisine = filters.cuisines.length === 0;
  const sought = uniq(
    isAnyCuisine ? members.flatMap(member => member.cuisines) : filters.cuisines,
  ).filter(cuisine => typesOf([cuisine]).length > 0);
  const favourites = members.map(member => intersection(sought, member.cuisines));
  const cuisines = mostPleasingFirst(sought, favourites);

  const filtered = isAnyCuisine ? [text()] : cuisines.map(text);
  const broad = nearby(
    isAnyCuisine ? [isFastFoodOnly ? FAST_FOOD : ANY_RESTAURANT] : typesOf(cuisines),
  );
  const fallbacks: BallotSearch[] = [
    ...filtered,
    // Google drops unpriced places when asked for a price, but they pass our filter.
    ...filtered.map(search => ({ ...search, prices: undefined })),
    ...(broad.types.length > 0 ? [broad, { ...broad, nearestFirst: true }] : []),
  ];
  const aimed: BallotSearch[] = areFiltersStrict(wish)
    ? cuisines.map(text)
    : shareOutCuisines(cuisines, favourites, OPENING_SEARCHES).map(lot =>
        nearby(typesOf(lot)),
      );
  const opening = [...aimed, ...(isAnyCuisine ? filtered : [])];
  return { opening: opening.slice(0, OPENING_SEARCHES), fallbacks };
}
