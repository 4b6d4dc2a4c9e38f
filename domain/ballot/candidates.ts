import { deburr, intersection, sortBy, uniqBy } from 'es-toolkit';
import type { Tastes } from '../accounts/records';
import { cuisinesOf } from '../places/cuisines';
import { distanceKm } from '../places/geography';
import { kindOf } from '../places/kindOf';
import { isTrading } from '../places/placeTypes';
import type { Place } from '../places/records';
import { conflictsWithNeeds } from './cautions';
import { passesFilters, widen, type Outing } from './failedFilters';
import { countNeeds } from './needs';

export const BALLOT_SIZE = 10;

/** With fewer places than this inside the radius, it doubles. */
export const WIDEN_BELOW = 3;

/** Everything that shapes a ballot, apart from the places to choose among. */
export interface BallotWish extends Outing {
  members: Tastes[];
  recentWinnerIds?: string[];
  /** The starter's own places, which go on the ballot whatever their cautions. */
  ownPlaces?: Place[];
  /** These places, and the other branches of their chains, stay off. */
  leaveOutIds?: string[];
  size?: number;
  /** No two cards share a cuisine. */
  isVaried?: boolean;
}

export type Candidate = Place & { distanceKm: number };

/** Google names no chain, so branches are known by a shared name, less any "- Downtown" or "#1042". */
export const chainOf = ({ name, placeId }: Pick<Place, 'name' | 'placeId'>) =>
  deburr(name.normalize('NFKC'))
    .toLowerCase()
    .replace(/\s+([-–—|@]\s|\(|#\d{3}).*$/, '')
    .replace(/^the\s/, '')
    .replaceAll('&', 'and')
    .replace(/[\s'’`´.,!®™-]/g, '') || placeId;

/** Its main cuisine or, outside our list, its kind. */
export const foodOf = (place: Place) => cuisinesOf(place)[0] ?? kindOf(place);

export const serveSameFood = (one: Place, other: Place) =>
  foodOf(one) === foodOf(other) ||
  intersection(cuisinesOf(one), cuisinesOf(other)).length > 0;

export const measuredFrom = (
  { center }: Outing,
  places: Place[],
): Candidate[] =>
  uniqBy(places, place => place.placeId).map(place => ({
    ...place,
    distanceKm: distanceKm(center, place),
  }));

/** The places that may join the starter's own on the ballot, nearest first. */
export function candidatesFor(places: Place[], wish: BallotWish) {
  const { members, filters, ownPlaces = [], leaveOutIds = [] } = wish;
  const needs = countNeeds(members);
  const taken = [
    ...ownPlaces,
    ...places.filter(place => leaveOutIds.includes(place.placeId)),
  ];
  const takenIds = new Set(taken.map(place => place.placeId));
  const takenChains = new Set(taken.map(chainOf));
  const widened = widen(wish);

  const inReach = sortBy(
    measuredFrom(
      wish,
      places.filter(
        place =>
          isTrading(place) &&
          passesFilters(place, widened) &&
          !takenIds.has(place.placeId) &&
          !takenChains.has(chainOf(place)),
      ),
    ),
    ['distanceKm', 'placeId'],
  );
  const suitable = inReach.filter(place => !conflictsWithNeeds(place, needs));
  const hasAlternative = suitable.length + ownPlaces.length > 0;
  const branches = uniqBy(hasAlternative ? suitable : inReach, chainOf);
  const near = branches.filter(place => place.distanceKm <= filters.radiusKm);
  const choices = wish.isVaried ? uniqBy(near, foodOf) : near;
  return choices.length + ownPlaces.length < WIDEN_BELOW ? branches : near;
}
