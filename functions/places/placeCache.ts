import { omit } from 'es-toolkit';
import {
  boxAround,
  PLACE_LIFETIME,
  type CachedPlace,
  type Circle,
  type Place,
} from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';

const PLACES_PER_AREA = 300;

// Firestore deletes an expired record up to a day late, so every read checks as well.
const unexpired = ({ now }: Server, records: (CachedPlace | undefined)[]) =>
  records.flatMap(record => (record && record.purgeAt > now() ? [record] : []));

const placeIn = (record: CachedPlace & { id?: string }): Place =>
  omit(record, ['id', 'photosRetriedAt', 'purgeAt']);

export async function cachePlaces({ db }: Server, places: Place[]) {
  if (places.length === 0) {
    return;
  }
  const batch = db.firestore.batch();
  for (const place of places) {
    batch.set(db.places().doc(place.placeId), {
      ...place,
      purgeAt: place.fetchedAt + PLACE_LIFETIME,
    });
  }
  await batch.commit();
}

export type CachedPhotos = Partial<
  Pick<
    CachedPlace,
    'photoRefs' | 'photoCredits' | 'photoUrls' | 'photosRetriedAt'
  >
>;

/** Changes a place's photos as they stand now, so that look-ups running side by side all last. */
export const changeCachedPhotos = (
  { db }: Server,
  placeId: string,
  change: (current: CachedPlace) => CachedPhotos,
) =>
  db.transaction(async tx => {
    const ref = db.places().doc(placeId);
    const current = (await tx.get(ref)).data();
    if (current) {
      tx.set(ref, { ...current, ...change(current) });
    }
  });

export async function readCacheRecords(server: Server, placeIds: string[]) {
  const snapshots = await Promise.all(
    placeIds.map(placeId => server.db.places().doc(placeId).get()),
  );
  return unexpired(server, recordsOf({ docs: snapshots }));
}

export const readCachedPlaces = async (server: Server, placeIds: string[]) =>
  (await readCacheRecords(server, placeIds)).map(placeIn);

export async function readCachedArea(server: Server, circle: Circle) {
  const { south, west, north, east } = boxAround(circle);
  // Across the date line the box is no single range, so the whole band is read.
  const [from, to] = west < east ? [west, east] : [-180, 180];
  const box = await server.db
    .places()
    .where('lat', '>=', south)
    .where('lat', '<=', north)
    .where('lng', '>=', from)
    .where('lng', '<=', to)
    .limit(PLACES_PER_AREA)
    .get();
  return unexpired(server, recordsOf(box)).map(placeIn);
}
