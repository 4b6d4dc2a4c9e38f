import type { Tastes } from '../../accounts';
import { defaultFilters, type BallotWish, type Filter } from '../../ballot';
import type { OpeningPeriod, Place } from '../records';

const KM_PER_DEGREE = 111.32;

export const center = { lat: 37.78, lng: -122.42 };
export const timeZone = 'America/Los_Angeles';
export const fridayAtSeven = Date.parse('2027-01-22T19:00-08:00');

type DayAndTime = [day: number, hour: number, minute?: number];

const weekTime = ([day, hour, minute = 0]: DayAndTime) => ({
  day,
  hour,
  minute,
});

export const period = (
  open: DayAndTime,
  close?: DayAndTime,
): OpeningPeriod => ({
  open: weekTime(open),
  close: close && weekTime(close),
});

/** A place with nothing optional, `km` north of the centre. */
export const aPlace = (
  placeId: string,
  { km = 1, ...fields }: Partial<Place> & { km?: number } = {},
): Place => ({
  placeId,
  name: placeId,
  lat: center.lat + km / KM_PER_DEGREE,
  lng: center.lng,
  address: '1 Alder Street',
  types: ['restaurant'],
  photoRefs: [],
  fetchedAt: 0,
  ...fields,
});

export const aMember = (tastes: Partial<Tastes> = {}): Tastes => ({
  cuisines: [],
  diets: [],
  allergens: [],
  defaultPrice: 2,
  ...tastes,
});

/** Within 2 km, and otherwise unfiltered. */
export const aWish = (
  filters: Partial<Filter> = {},
  members = [aMember()],
): BallotWish => ({
  members,
  filters: { ...defaultFilters, openNow: false, ...filters },
  center,
  mealAt: fridayAtSeven,
});
