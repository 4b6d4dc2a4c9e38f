import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { groupForgotten } from '../../store/events';
import { parcelQueued } from '../../store/outbox/outboxSlice';

export const chatDraftsSchema = z.object({
  byGroup: z.record(z.string(), z.string()),
});

const initialState: z.infer<typeof chatDraftsSchema> = { byGroup: {} };

/** What is typed in each group's composer. It goes only when the outbox takes it. */
export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    draftTyped(
      state,
      { payload }: PayloadAction<{ groupId: string; text: string }>,
    ) {
      state.byGroup[payload.groupId] = payload.text;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(parcelQueued, (state, { payload: { parcel } }) => {
        if (parcel.kind === 'message') {
          delete state.byGroup[parcel.groupId];
        }
      })
      .addCase(groupForgotten, (state, { payload: { groupId } }) => {
        delete state.byGroup[groupId];
      }),
});

export const { draftTyped } = chatDraftsSlice.actions;
