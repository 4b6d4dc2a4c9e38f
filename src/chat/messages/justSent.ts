import { createSlice } from '@reduxjs/toolkit';
import { remove } from 'es-toolkit';
import { z } from 'zod';
import { messagesFeed } from '../../api/chat';
import { keyOf } from '../../api/feeds';
import { groupForgotten } from '../../store/events';
import { feedDelivered } from '../../store/feeds/liveFeeds';
import { parcelDelivered } from '../../store/outbox/outboxSlice';
import { messageParcelSchema } from '../../store/outbox/parcels';

export const justSentSchema = z.object({
  parcels: z.array(messageParcelSchema),
});

const initialState: z.infer<typeof justSentSchema> = { parcels: [] };

/**
 * Messages that have left the outbox, until their chat is next heard from. The outbox also empties
 * while the chat is closed, and without this they would be missing from it when it next opens offline.
 */
export const justSentSlice = createSlice({
  name: 'justSent',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(parcelDelivered, ({ parcels }, { payload: { parcel } }) => {
        if (parcel.kind === 'message') {
          parcels.push(parcel);
        }
      })
      .addCase(feedDelivered, ({ parcels }, { payload: { key } }) => {
        remove(parcels, ({ groupId }) => keyOf(messagesFeed(groupId)) === key);
      })
      .addCase(groupForgotten, ({ parcels }, { payload }) => {
        remove(parcels, ({ groupId }) => groupId === payload.groupId);
      }),
});
