import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { keyBy, orderBy } from 'es-toolkit';
import { z } from 'zod';
import {
  PLACE_LIFETIME,
  placeOnCard,
  type Deck,
  type Place,
} from '../../domain';
import { feedFrom, type Feed } from '../api/feeds';
import type { Problem } from '../api/problems';
import { feedDelivered } from '../store/feeds/liveFeeds';

const MOST_KEPT = 200;

export const hasExpired = ({ fetchedAt }: Place, now: number) =>
  now >= fetchedAt + PLACE_LIFETIME;

function worthKeeping(byId: Record<string, Place>) {
  const fresh = Object.values(byId).filter(
    place => !hasExpired(place, Date.now()),
  );
  return keyBy(
    orderBy(fresh, ['fetchedAt'], ['desc']).slice(0, MOST_KEPT),
    place => place.placeId,
  );
}

export const placeCacheSchema = z
  .record(z.string(), z.custom<Place>())
  .transform(worthKeeping);

const isDeckFeed = ({ path }: Feed) => path.endsWith('/decks');

export const placesWanted = createAction<string[]>('places/wanted');
export const placesLearned = createAction<Place[]>('places/learned');

/** The places this person has been shown. It is trimmed to the freshest at each start. */
export const placeCacheSlice = createSlice({
  name: 'places',
  initialState: {} as Record<string, Place>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(placesWanted, (byId, { payload: placeIds }) => {
        placeIds.forEach(placeId => delete byId[placeId]);
      })
      .addCase(placesLearned, (byId, { payload: places }) => {
        places.forEach(place => (byId[place.placeId] = place));
      })
      // A vote's winner is then known the moment it closes, with nothing to load.
      .addCase(feedDelivered, (byId, { payload: { key, data } }) => {
        if (isDeckFeed(feedFrom(key))) {
          (data as Deck | null)?.cards.forEach(card => {
            // An equally fresh card is the same one again, now with its photos.
            if (card.fetchedAt >= (byId[card.placeId]?.fetchedAt ?? 0)) {
              byId[card.placeId] = placeOnCard(card);
            }
          });
        }
      }),
});

export type PlaceLoad = 'wanted' | 'asked' | 'retired' | Problem;

/** Why each place that a screen wants is not in the cache. */
export const placeLoadsSlice = createSlice({
  name: 'placeLoads',
  initialState: {} as Record<string, PlaceLoad>,
  reducers: {
    placeLoadsMoved(
      loads,
      { payload }: PayloadAction<{ placeIds: string[]; to: PlaceLoad }>,
    ) {
      payload.placeIds.forEach(placeId => (loads[placeId] = payload.to));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(placesWanted, (loads, { payload: placeIds }) => {
        placeIds.forEach(placeId => (loads[placeId] = 'wanted'));
      })
      .addCase(placesLearned, (loads, { payload: places }) => {
        places.forEach(({ placeId }) => delete loads[placeId]);
      }),
});

export const { placeLoadsMoved } = placeLoadsSlice.actions;
