import { servesAnyCuisine } from '../places/cuisines';
import { distanceKm } from '../places/geography';
import { isOpenAt } from '../places/openingHours';
import { isFastFood } from '../places/placeTypes';
import type { Place, Point } from '../places/records';
import { filterNames, type Filter, type FilterName } from './filters';

/** What, where and when a group wants to eat. */
export interface Outing {
  filters: Filter;
  center: Point;
  mealAt: number;
}

const passes: Record<FilterName, (place: Place, outing: Outing) => boolean> = {
  cuisines: (place, { filters: { cuisines } }) =>
    cuisines.length === 0 || servesAnyCuisine(place, cuisines),
  price: ({ priceLevel }, { filters: { priceMin, priceMax } }) =>
    !priceLevel || (priceLevel >= priceMin && priceLevel <= priceMax),
  rating: ({ rating }, { filters }) => (rating ?? 0) >= filters.minRating,
  distance: (place, { filters, center }) =>
    distanceKm(center, place) <= filters.radiusKm,
  openNow: (place, { filters, mealAt }) =>
    !filters.openNow || isOpenAt(place, mealAt) === true,
  fastFood: (place, { filters: { fastFood } }) =>
    fastFood === 'include' || isFastFood(place) === (fastFood === 'only'),
};

export const failedFilters = (place: Place, outing: Outing) =>
  filterNames.filter(name => !passes[name](place, outing));

export const passesFilters = (place: Place, outing: Outing) =>
  filterNames.every(name => passes[name](place, outing));

/** The same outing with twice the radius. */
export const widen = <Wanted extends Outing>(outing: Wanted): Wanted => ({
  ...outing,
  filters: { ...outing.filters, radiusKm: outing.filters.radiusKm * 2 },
});
