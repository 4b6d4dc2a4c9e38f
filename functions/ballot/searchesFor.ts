import { intersection, uniq } from 'es-toolkit';
import type { BallotWish } from '../../domain';
import { areFiltersStrict } from './areFiltersStrict';
import { phraseSearches, type BallotSearch } from './phraseSearches';
import { mostPleasingFirst, shareOutCuisines } from './shareOutCuisines';

/** Two are usually enough. When they are not, a third does more once it knows what they missed. */
const OPENING_SEARCHES = 2;
/** In so small a circle, a search for a cuisine or two usually shows every such place. */
const SEEN_WHOLE_WITHIN_KM = 1;

interface SearchPlan {
  /** Run all at once. */
  opening: BallotSearch[];
  /** For a short ballot, the most promising first. */
  fallbacks: BallotSearch[];
  /** The nearest places, whatever their price, rating or hours. */
  survey: BallotSearch;
}

export function searchesFor(wish: BallotWish, now: number): SearchPlan {
  const { members, filters } = wish;
  const { nearby, text, suitsEveryone } = phraseSearches(wish, now);
  const isAnyCuisine = filters.cuisines.length === 0;
  const sought = uniq(
    isAnyCuisine
      ? members.flatMap(member => member.cuisines)
      : filters.cuisines,
  ).filter(suitsEveryone);
  const favourites = members.map(member =>
    intersection(sought, member.cuisines),
  );
  const cuisines = mostPleasingFirst(sought, favourites);

  const general = isAnyCuisine ? [text()] : [];
  const oneEach = cuisines.map(text);
  // A member who names no cuisine is served by the search for any restaurant.
  const lots = members.every(member => member.cuisines.length > 0)
    ? OPENING_SEARCHES
    : OPENING_SEARCHES - general.length;
  const shared = shareOutCuisines(cuisines, favourites, lots).map(nearby);
  const filtered = isAnyCuisine ? general : oneEach;
  // Unpriced places are seldom popular, so they would come last in the usual order.
  const unpriced = filtered
    .filter(search => search.prices)
    .map(search => ({ ...search, prices: undefined, nearestFirst: true }));
  const survey = {
    ...nearby(isAnyCuisine ? undefined : cuisines),
    nearestFirst: true,
  };

  const shouldGoogleFilter =
    areFiltersStrict(wish) &&
    (isAnyCuisine || filters.radiusKm > SEEN_WHOLE_WITHIN_KM);
  const opening = shouldGoogleFilter
    ? [...general, ...oneEach, ...unpriced]
    : [...shared, ...general];

  return {
    opening: opening.slice(0, OPENING_SEARCHES),
    fallbacks: [...filtered, ...unpriced, ...shared, survey],
    survey,
  };
}
