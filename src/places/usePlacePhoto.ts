import { HOUR, type Place } from '../../domain';
import { useAnswer, useAppDispatch, useAppSelector } from '../store';
import { photoFailed } from './failedPhotos';

const SHARED = { freshFor: HOUR };

/** Where a photo is, and who took it. Equal questions share one answer, so all views of a photo cost one look-up. */
export function usePlacePhoto(place: Place | null | undefined, index = 0) {
  const dispatch = useAppDispatch();
  const photo = place?.photoRefs[index]
    ? { placeId: place.placeId, index }
    : undefined;
  const known = {
    url: place?.photoUrls?.[index],
    credit: place?.photoCredits?.[index],
  };
  const lookUp = useAnswer(
    'lookUpPhoto',
    known.url ? undefined : photo,
    SHARED,
  );
  const first = known.url ? known : lookUp.data;
  const firstUrl = first?.url ?? '';

  const hasFailed = useAppSelector(state => state.failedPhotos[firstUrl]);
  const secondLookUp = useAnswer(
    'lookUpPhoto',
    photo && hasFailed && { ...photo, failedUrl: firstUrl },
    SHARED,
  );
  const found = hasFailed ? secondLookUp.data : first;

  return {
    url: found?.url,
    author: found?.credit,
    reportFailure: () => dispatch(photoFailed(firstUrl)),
  };
}
