import { RADIUS_KM, type Filter } from '../../../domain';
import type { DistanceUnit } from '../../location/distance';

/** In km: close together within a walk, far apart for a drive, and round in the unit that shows them. */
export const radiusStops: Record<DistanceUnit, number[]> = {
  km: [RADIUS_KM.min, 0.75, 1, 1.5, 2, 3, 4, 5, 7, 10, 15, 20, RADIUS_KM.max],
  mi: [
    RADIUS_KM.min,
    0.8,
    1.2,
    1.6,
    2,
    3.2,
    4.8,
    6.4,
    8,
    11.2,
    16.1,
    19.3,
    RADIUS_KM.max,
  ],
};

export function nearestStop(stops: number[], km: number) {
  const gaps = stops.map(stop => Math.abs(stop - km));
  return gaps.indexOf(Math.min(...gaps));
}

type PriceRange = Pick<Filter, 'priceMin' | 'priceMax'>;

/** A range has no holes: a tap outside stretches it, on an end trims it, and in the middle keeps that price alone. */
export function tapPrice(
  { priceMin, priceMax }: PriceRange,
  level: number,
): PriceRange {
  if (level < priceMin || level > priceMax) {
    return {
      priceMin: Math.min(priceMin, level),
      priceMax: Math.max(priceMax, level),
    };
  }
  if (level === priceMin && level < priceMax) {
    return { priceMin: level + 1, priceMax };
  }
  if (level === priceMax && level > priceMin) {
    return { priceMin, priceMax: level - 1 };
  }
  return { priceMin: level, priceMax: level };
}
