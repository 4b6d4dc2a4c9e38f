import { isEqual, maxBy, sumBy } from 'es-toolkit';
import { cuisinesOf } from '../places/cuisines';
import { distanceKm } from '../places/geography';
import { isTrading } from '../places/placeTypes';
import type { Place } from '../places/records';
import { failedFilters, widen, type Outing } from './failedFilters';
import {
  filterNames,
  RADIUS_KM,
  type Filter,
  type FilterName,
} from './filters';

type Changes = Record<FilterName, Partial<Filter>>;

/** Lifts one filter. A distance cannot be lifted, so it doubles. */
export function loosen(filters: Filter, name: FilterName): Filter {
  const changes: Changes = {
    cuisines: { cuisines: [] },
    price: { priceMin: 1, priceMax: 4 },
    rating: { minRating: 0 },
    distance: { radiusKm: Math.min(filters.radiusKm * 2, RADIUS_KM.max) },
    openNow: { openNow: false },
    fastFood: { fastFood: 'include' },
  };
  return { ...filters, ...changes[name] };
}

/** The filters, each eased just enough to let the place in. Nothing admits one beyond the largest radius. */
export function loosenToAdmit(
  place: Place,
  outing: Outing,
): Filter | undefined {
  const { filters, center } = outing;
  const { priceLevel = filters.priceMin, rating = 0 } = place;
  const [cuisine] = cuisinesOf(place);
  const radiusKm = Math.ceil(distanceKm(center, place) * 2) / 2;
  const changes: Changes = {
    cuisines: { cuisines: cuisine ? [...filters.cuisines, cuisine] : [] },
    price: {
      priceMin: Math.min(filters.priceMin, priceLevel),
      priceMax: Math.max(filters.priceMax, priceLevel),
    },
    rating: { minRating: Math.floor(rating * 2) / 2 },
    distance: { radiusKm },
    openNow: { openNow: false },
    fastFood: { fastFood: 'include' },
  };
  return radiusKm > RADIUS_KM.max
    ? undefined
    : failedFilters(place, outing).reduce(
        (eased, name) => ({ ...eased, ...changes[name] }),
        filters,
      );
}

/** The filter that kept the most of these places out. With no place at all, it is one that bounded the search. */
export function filterToLoosen(places: Place[], outing: Outing) {
  const { filters } = outing;
  const failures = places
    .filter(isTrading)
    .map(place => failedFilters(place, widen(outing)));
  // Loosening a filter that stands alone in a place's way is sure to make a ballot, so that outweighs the rest.
  const blame = (name: FilterName) =>
    sumBy(
      failures.filter(failed => failed.includes(name)),
      failed => (failed.length === 1 ? failures.length : 1 / failed.length),
    );
  const suspects: readonly FilterName[] =
    failures.length > 0 ? filterNames : ['cuisines', 'distance'];
  return maxBy(
    suspects.filter(name => !isEqual(loosen(filters, name), filters)),
    blame,
  );
}
