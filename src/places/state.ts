import { locationState } from '../location/state';
import { statePart } from '../store/statePart';
import { failedPhotosSlice } from './failedPhotos';
import {
  placeCacheSchema,
  placeCacheSlice,
  placeLoadsSlice,
} from './placeCache';

export const placeState = {
  places: statePart(placeCacheSlice, {
    per: 'account',
    schema: placeCacheSchema,
    throttle: 250,
  }),
  placeLoads: statePart(placeLoadsSlice),
  failedPhotos: statePart(failedPhotosSlice),
  ...locationState,
};
