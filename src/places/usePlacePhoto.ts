import { useState } from 'react';
import { HOUR, type Place } from '../../domain';
import { useAnswer } from '../store';

const SHARED = { freshFor: HOUR };

/** Where a photo is. Equal questions share one answer, so every view of a photo costs one look-up. */
export function usePlacePhoto(place: Place | null | undefined, index = 0) {
  const photo = place?.photoRefs[index]
    ? { placeId: place.placeId, index }
    : undefined;
  const knownUrl = place?.photoUrls?.[index];
  const lookUp = useAnswer('lookUpPhoto', knownUrl ? undefined : photo, SHARED);
  const firstUrl = knownUrl ?? lookUp.data?.url ?? undefined;

  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = failedUrl !== undefined && failedUrl === firstUrl;
  const secondLookUp = useAnswer(
    'lookUpPhoto',
    photo && hasFailed ? { ...photo, failedUrl } : undefined,
    SHARED,
  );

  return {
    uri: hasFailed ? secondLookUp.data?.url : firstUrl,
    onError: () => setFailedUrl(firstUrl),
  };
}
