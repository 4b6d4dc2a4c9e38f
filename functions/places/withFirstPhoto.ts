import type { Place } from '../../domain';
import type { GoogleClient } from '../google/client';
import { ignoreFailure } from '../google/failure';

/** Looks up the photo that a card leads with, once for everyone. A failure leaves it to `lookUpPhoto`. */
export async function withFirstPhoto<Shown extends Place>(
  google: GoogleClient,
  place: Shown,
): Promise<Shown> {
  const [photoRef] = place.photoRefs;
  if (!photoRef || place.photoUrls?.[0]) {
    return place;
  }
  const url = await google.photoUrl(photoRef).catch(ignoreFailure());
  if (url === null) {
    return { ...place, photoRefs: [], photoCredits: [] };
  }
  return url ? { ...place, photoUrls: { ...place.photoUrls, 0: url } } : place;
}
