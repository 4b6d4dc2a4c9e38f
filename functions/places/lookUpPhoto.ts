import { omit } from 'es-toolkit';
import {
  MINUTE,
  type CachedPlace,
  type CheckedRequest,
  type ReplyOf,
} from '../../domain';
import { defineAction } from '../core/feature';
import { spendAllowance } from '../core/rateLimit';
import type { Server } from '../core/server';
import { ignoreFailure } from '../google/failure';
import { allowances } from './allowances';
import { changeCachedPhotos, readCacheRecords } from './placeCache';

type Photo = ReplyOf<'lookUpPhoto'>;

/** A renewed address that fails sooner than this is broken, not expired, and gets no third try. */
const RETRY_REST = 30 * MINUTE;
const noPhoto: Photo = { url: null };

/** A group's phones ask for the same photo in the same moment, so they share one answer. */
const underWay = new Map<string, Promise<Photo | undefined>>();

async function askForPhoto(
  { google }: Server,
  place: CachedPlace,
  index: number,
) {
  const urlIn = ({ photoRefs }: { photoRefs: string[] }) => {
    const photoRef = photoRefs[index];
    return photoRef ? google.photoUrl(photoRef) : null;
  };
  const url = await urlIn(place);
  if (url !== undefined) {
    return { url };
  }
  const renamed = await google.photos(place.placeId);
  return { url: (await urlIn(renamed)) ?? null, renamed };
}

async function findPhoto(
  server: Server,
  { placeId, index, failedUrl }: CheckedRequest<'lookUpPhoto'>,
  uid: string,
): Promise<Photo> {
  const [place] = await readCacheRecords(server, [placeId]);
  const known = place?.photoUrls?.[index];
  if (known && known !== failedUrl) {
    return { url: known, credit: place.photoCredits?.[index] };
  }
  const retriedAt = place?.photosRetriedAt?.[index] ?? -Infinity;
  if (!place?.photoRefs[index] || server.now() - retriedAt < RETRY_REST) {
    return noPhoto;
  }

  await spendAllowance(server, `lookUpPhoto/${uid}`, allowances.photos);
  const { url, renamed } = await askForPhoto(server, place, index);
  await changeCachedPhotos(server, placeId, current => ({
    ...renamed,
    // Fresh names may come in another order, which would put old addresses under the wrong credits.
    photoUrls: {
      ...(!renamed && omit(current.photoUrls ?? {}, [index])),
      ...(url && { [index]: url }),
    },
    photosRetriedAt: {
      ...current.photosRetriedAt,
      ...((failedUrl || !url) && { [index]: server.now() }),
    },
  }));
  return url
    ? { url, credit: (renamed ?? place).photoCredits?.[index] }
    : noPhoto;
}

export const lookUpPhoto = defineAction('lookUpPhoto', {
  async run(server, input, { uid }) {
    const key = JSON.stringify(input);
    const lookUp =
      underWay.get(key) ??
      findPhoto(server, input, uid)
        .catch(ignoreFailure())
        .finally(() => underWay.delete(key));
    underWay.set(key, lookUp);
    return (await lookUp) ?? noPhoto;
  },
});
