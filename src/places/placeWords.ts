import { compact } from 'es-toolkit';
import { kindOf, priceSigns, type Place } from '../../domain';
import { formatDistance } from '../location/distance';

/** A place, with its distance when it was found around a centre. */
export type ShownPlace = Place & { distanceKm?: number };

export const RETIRED_NOTE = 'No longer on Google Maps';

const PRICE_NAMES = ['Cheap', 'Moderate', 'Pricey', 'A splurge'];

/** A screen reader would say "dollar dollar". */
export const priceName = (level: number) =>
  PRICE_NAMES[level - 1] ?? priceSigns(level);

/** ["Pizza", "$$", "650 m"] */
export const factsOf = (place: ShownPlace, price = priceSigns) =>
  compact([
    kindOf(place),
    place.priceLevel ? price(place.priceLevel) : 'Price unknown',
    place.distanceKm !== undefined && formatDistance(place.distanceKm),
  ]);

export const ratingWords = ({ rating }: Place) =>
  rating === undefined ? 'Not rated yet' : `Rated ${rating.toFixed(1)}`;

/** The facts as they are spoken: "Rated 4.6, Pizza, Moderate, 650 m". */
export const describePlace = (place: ShownPlace) =>
  [ratingWords(place), ...factsOf(place, priceName)].join(', ');
