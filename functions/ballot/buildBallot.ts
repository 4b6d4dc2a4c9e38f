import { logger } from 'firebase-functions';
import {
  failedFilters,
  filterToLoosen,
  isTrading,
  pickBallot,
  placeOnCard,
  Refusal,
  widen,
  type BallotCard,
  type BallotFailure,
  type BallotWish,
  type FilterName,
  type Place,
} from '../../domain';
import type { Server } from '../core/server';
import { cachePlaces } from '../places/placeCache';
import { readPlaces } from '../places/readPlaces';
import { withFirstPhoto } from '../places/withFirstPhoto';
import { gatherPlaces } from './gatherPlaces';

interface BallotOrder extends Omit<BallotWish, 'ownPlaces'> {
  ownPlaceIds?: string[];
}

export type BuiltBallot = (
  | {
      outcome: 'built';
      /** Ready at once, with no photos, so that no phone pays to look up one that is on its way. */
      cards: BallotCard[];
      /** The same cards, one Google round trip later. */
      withPhotos: Promise<BallotCard[]>;
      widenedToKm: number | null;
    }
  | { outcome: 'failed'; failure: BallotFailure }
  | { outcome: 'ownPlaceFiltered'; placeId: string; loosen: FilterName }
) & {
  /** The cache being written. It never rejects: use the cards first, then await it before answering. */
  cached: Promise<unknown>;
};

async function readOwnPlaces(server: Server, placeIds: string[]) {
  const { places, retiredIds, hasGoogleFailed } = await readPlaces(
    server,
    placeIds,
  );
  if (retiredIds.length > 0 || !places.every(isTrading)) {
    throw new Refusal('placeGone');
  }
  return hasGoogleFailed ? undefined : places;
}

const withPhotosOf = (cards: BallotCard[], places: Place[]) =>
  places.map(place => {
    const card = cards.find(({ placeId }) => placeId === place.placeId);
    return card ? placeOnCard(card) : place;
  });

/** Searches, picks the cards and looks up their photos. It serves one diner as well as a group. */
export async function buildBallot(
  server: Server,
  { ownPlaceIds = [], ...order }: BallotOrder,
): Promise<BuiltBallot> {
  const cache = (places: Place[]) =>
    cachePlaces(server, places).catch(error => logger.error(error));
  const failed = (failure: BallotFailure, seen: Place[] = []): BuiltBallot => ({
    outcome: 'failed',
    failure,
    cached: cache(seen),
  });

  const ownPlaces = await readOwnPlaces(server, ownPlaceIds);
  if (!ownPlaces) {
    return failed({ cause: 'googleUnavailable' });
  }
  for (const place of ownPlaces) {
    const [loosen] = failedFilters(place, order);
    if (loosen) {
      const { placeId } = place;
      return {
        outcome: 'ownPlaceFiltered',
        placeId,
        loosen,
        cached: cache([]),
      };
    }
  }

  const wish = { ...order, ownPlaces };
  const { places, found, hasGoogleFailed } = await gatherPlaces(server, wish);
  const picked = pickBallot({ ...wish, places });
  if (picked.length === 0) {
    return failed(
      hasGoogleFailed
        ? { cause: 'googleUnavailable' }
        : { cause: 'noMatch', loosen: filterToLoosen(found, wish) },
      found,
    );
  }

  // A Google that answered no search is not waited on again for photos.
  const isGoogleDown = hasGoogleFailed && found.length === 0;
  const withPhotos = Promise.all(
    picked.map(card =>
      isGoogleDown ? card : withFirstPhoto(server.google, card),
    ),
  );
  const isWidened = picked.some(
    card => card.distanceKm > wish.filters.radiusKm,
  );
  return {
    outcome: 'built',
    cards: picked.map(card => ({ ...card, photoRefs: [] })),
    withPhotos,
    widenedToKm: isWidened ? widen(wish).filters.radiusKm : null,
    cached: withPhotos.then(cards => cache(withPhotosOf(cards, found))),
  };
}
