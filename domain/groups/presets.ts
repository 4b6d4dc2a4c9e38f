import { defaultFilters, type Filter } from '../ballot/filters';
import type { GroupType } from './records';

/** What a group of each type starts with. */
export const groupPresets: Record<
  GroupType,
  { name: string; filters: Filter }
> = {
  custom: { name: 'New group', filters: defaultFilters },
  date: {
    name: 'Date night',
    filters: {
      ...defaultFilters,
      priceMin: 2,
      minRating: 4,
      radiusKm: 5,
      fastFood: 'exclude',
    },
  },
  family: {
    name: 'Family',
    filters: { ...defaultFilters, priceMax: 2, minRating: 3.5, radiusKm: 5 },
  },
};
