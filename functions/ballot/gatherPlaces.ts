import { unionBy } from 'es-toolkit';
import { widen, WIDEN_BELOW, type BallotWish } from '../../domain';
import type { Server } from '../core/server';
import { readCachedArea } from '../places/placeCache';
import { findPlaces } from './findPlaces';
import { countCards } from './searchForMore';

async function placesFromCache(server: Server, wish: BallotWish) {
  const within = ({ center, filters: { radiusKm } }: BallotWish) =>
    readCachedArea(server, { center, radiusKm });
  const near = await within(wish);
  return countCards(near, wish).near >= WIDEN_BELOW
    ? near
    : [...near, ...(await within(widen(wish)))];
}

/** The places to choose among: what Google `found` and, when it failed, the area's cached ones. */
export async function gatherPlaces(server: Server, wish: BallotWish) {
  const { places: found, hasGoogleFailed } = await findPlaces(server, wish);
  const kept = hasGoogleFailed ? await placesFromCache(server, wish) : [];
  const places = unionBy(found, kept, place => place.placeId);
  return { places, found, hasGoogleFailed };
}
