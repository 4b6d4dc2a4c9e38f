import { createReducer } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Favourite } from '../../domain';
import { feedFrom } from '../api/feeds';
import { feedDelivered } from '../store/feeds/liveFeeds';
import { parcelDelivered } from '../store/outbox/outboxSlice';

export const knownHeartsSchema = z
  .record(z.string(), z.number().nullable())
  .default({});

/** By place, when it became a favourite or null if it is none, as last heard. The list's own copy holds one page. */
export const knownHearts = createReducer<z.infer<typeof knownHeartsSchema>>(
  {},
  builder =>
    builder
      .addCase(feedDelivered, (hearts, { payload: { key, data } }) => {
        const { path, id } = feedFrom(key);
        if (!path.endsWith('/favourites')) {
          return;
        }
        if (id) {
          hearts[id] = null;
        }
        for (const each of compact([data as Favourite | Favourite[]].flat())) {
          hearts[each.placeId] = each.addedAt;
        }
      })
      .addCase(parcelDelivered, (hearts, { payload: { parcel } }) => {
        if (parcel.kind === 'favourite') {
          hearts[parcel.placeId] = parcel.addedAt;
        }
      }),
);
