import { chunk, difference } from 'es-toolkit';
import { PLACES_PER_LOAD } from '../../domain';
import { problemFor } from '../api/problems';
import type { AppThunk, RootState } from '../store/createStore';
import { serverNow } from '../store/device';
import { act } from '../store/server/serverApi';
import {
  hasExpired,
  placeLoadsMoved,
  placesLearned,
  placesWanted,
} from './placeCache';

function needsLoading(state: RootState, placeId: string) {
  const place = state.places.byId[placeId];
  const load = state.placeLoads[placeId];
  const hasFailed = typeof load === 'object';
  return place ? hasExpired(place, serverNow(state)) : !load || hasFailed;
}

const loadPage =
  (placeIds: string[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const { reply, problem } = await dispatch(act('loadPlaces', { placeIds }));
    const { places = [], retiredIds = [] } = reply ?? {};
    const answered = [...places.map(place => place.placeId), ...retiredIds];
    dispatch(placesLearned(places));
    dispatch(placeLoadsMoved({ placeIds: retiredIds, to: 'retired' }));
    dispatch(
      placeLoadsMoved({
        placeIds: difference(placeIds, answered),
        to: problem ?? problemFor('googleUnavailable'),
      }),
    );
  };

/** Loads whichever of these places the phone lacks, together with all others wanted in the same turn. */
export const wantPlaces =
  (placeIds: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const missing = placeIds.filter(id => needsLoading(getState(), id));
    if (missing.length === 0) {
      return;
    }
    dispatch(placesWanted(missing));
    // The rows of a list mount in one go: once they all have, the first asks for the lot.
    await Promise.resolve();

    const { placeLoads } = getState();
    const wanted = Object.keys(placeLoads).filter(
      id => placeLoads[id] === 'wanted',
    );
    dispatch(placeLoadsMoved({ placeIds: wanted, to: 'asked' }));
    for (const page of chunk(wanted, PLACES_PER_LOAD)) {
      await dispatch(loadPage(page));
    }
  };
