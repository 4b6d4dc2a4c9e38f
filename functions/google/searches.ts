import { boxAround, type Circle } from '../../domain';
import { priceLevels } from './replies';

export const RESULTS_PER_SEARCH = 20;
const TYPES_PER_SEARCH = 50;

/** Takes many types and can exclude some, but knows nothing of price, rating or hours. */
export interface NearbySearch extends Circle {
  method: 'nearby';
  types: string[];
  withoutTypes: string[];
  nearestFirst?: boolean;
}

/** Takes price, rating and hours, but one type, no exclusions, and a box in place of the circle. */
export interface TextSearch extends Circle {
  method: 'text';
  text: string;
  type: string;
  onlyThatType: boolean;
  openNow: boolean;
  minRating: number;
  /** Asking for any loses the places whose price is unknown. */
  prices?: { min: number; max: number };
  nearestFirst?: boolean;
  pageToken?: string;
}

/** The circle is only a hint. */
interface NameSearch extends Circle {
  method: 'name';
  text: string;
}

export type Search = NearbySearch | TextSearch | NameSearch;

const circleOf = ({ center, radiusKm }: Circle) => ({
  circle: {
    center: { latitude: center.lat, longitude: center.lng },
    radius: radiusKm * 1000,
  },
});

function rectangleOf(circle: Circle) {
  const { south, west, north, east } = boxAround(circle);
  return {
    rectangle: {
      low: { latitude: south, longitude: west },
      high: { latitude: north, longitude: east },
    },
  };
}

export function bodyOf(search: Search) {
  switch (search.method) {
    case 'nearby':
      return {
        locationRestriction: circleOf(search),
        includedTypes: search.types.slice(0, TYPES_PER_SEARCH),
        excludedTypes: search.withoutTypes,
        rankPreference: search.nearestFirst ? 'DISTANCE' : 'POPULARITY',
      };
    case 'text':
      return {
        textQuery: search.text,
        locationRestriction: rectangleOf(search),
        includedType: search.type,
        strictTypeFiltering: search.onlyThatType,
        openNow: search.openNow,
        // Google rounds up to a half, which would turn 4.2 into 4.5.
        minRating: Math.floor(search.minRating * 2) / 2,
        priceLevels:
          search.prices &&
          priceLevels.slice(search.prices.min - 1, search.prices.max),
        rankPreference: search.nearestFirst ? 'DISTANCE' : 'RELEVANCE',
        pageToken: search.pageToken,
      };
    case 'name':
      return { textQuery: search.text, locationBias: circleOf(search) };
  }
}
