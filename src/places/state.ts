import { combineReducers } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { knownHearts, knownHeartsSchema } from '../favourites/knownHearts';
import { locationState } from '../location/state';
import { statePart } from '../store/statePart';
import { failedPhotosSlice } from './failedPhotos';
import {
  placeCacheSchema,
  placeCacheSlice,
  placeLoadsSlice,
} from './placeCache';

const reducer = combineReducers({
  byId: placeCacheSlice.reducer,
  hearts: knownHearts,
});

/** A heart is remembered for as long as its place is. */
const schema = z
  .object({ byId: placeCacheSchema, hearts: knownHeartsSchema })
  .transform(({ byId, hearts }) => ({
    byId,
    hearts: pick(hearts, Object.keys(byId)),
  }));

export const placeState = {
  places: statePart({ reducer }, { per: 'account', schema, throttle: 250 }),
  placeLoads: statePart(placeLoadsSlice),
  failedPhotos: statePart(failedPhotosSlice),
  ...locationState,
};
