import { compact, difference, uniq } from 'es-toolkit';
import type { Server } from '../core/server';
import { ignoreFailure } from '../google/failure';
import { cachePlaces, readCachedPlaces } from './placeCache';

/**
 * Places by id, in the order asked: from the cache, and the rest from Google.
 * `beforePaying` hears how many that is, and may refuse.
 */
export async function readPlaces(
  server: Server,
  wantedIds: string[],
  beforePaying?: (count: number) => Promise<void>,
) {
  const placeIds = uniq(wantedIds);
  const cached = await readCachedPlaces(server, placeIds);
  const missingIds = difference(
    placeIds,
    cached.map(place => place.placeId),
  );
  if (missingIds.length > 0) {
    await beforePaying?.(missingIds.length);
  }

  const answers = compact(
    await Promise.all(
      missingIds.map(placeId =>
        server.google
          .place(placeId, server.now())
          .then(place => ({ placeId, place }), ignoreFailure()),
      ),
    ),
  );
  const fetched = compact(answers.map(({ place }) => place));
  await cachePlaces(server, fetched);

  const byId = new Map(
    [...cached, ...fetched].map(place => [place.placeId, place]),
  );
  return {
    places: compact(placeIds.map(placeId => byId.get(placeId))),
    retiredIds: answers.flatMap(({ placeId, place }) =>
      place ? [] : [placeId],
    ),
    hasGoogleFailed: answers.length < missingIds.length,
  };
}
