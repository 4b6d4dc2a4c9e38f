import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Problem } from '../../api/problems';
import { groupForgotten } from '../events';
import { parcelSchema, type Parcel } from './parcels';

const itemSchema = z.object({
  /** A later parcel with the same id takes the place of an earlier one. */
  id: z.string(),
  parcel: parcelSchema,
  /** Set once the server has refused it. */
  problem: z.custom<Problem>().optional(),
});

export type OutboxItem<Kind extends Parcel['kind'] = Parcel['kind']> = z.infer<
  typeof itemSchema
> & { parcel: { kind: Kind } };

export const outboxSchema = z.object({
  // One unreadable item must not cost the others.
  items: z
    .array(z.unknown())
    .transform(items =>
      items.flatMap(item => itemSchema.safeParse(item).data ?? []),
    ),
});

/** What waits to be sent, in order. An item leaves only when the server has it or its sender discards it. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { items: [] as OutboxItem[] },
  reducers: {
    parcelQueued(
      state,
      { payload }: PayloadAction<{ id: string; parcel: Parcel }>,
    ) {
      state.items = [
        ...state.items.filter(({ id }) => id !== payload.id),
        payload,
      ];
    },
    parcelRefused(
      state,
      {
        payload: { id, problem },
      }: PayloadAction<{ id: string; problem: Problem }>,
    ) {
      state.items = state.items.map(item =>
        item.id === id ? { ...item, problem } : item,
      );
    },
    parcelRetried(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.map(item =>
        item.id === id ? { id, parcel: item.parcel } : item,
      );
    },
    parcelDelivered(state, { payload: { id } }: PayloadAction<OutboxItem>) {
      state.items = state.items.filter(item => item.id !== id);
    },
    parcelRemoved(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
  },
  extraReducers: builder =>
    builder.addCase(groupForgotten, (state, { payload: { groupId } }) => {
      state.items = state.items.filter(
        ({ parcel }) => !('groupId' in parcel && parcel.groupId === groupId),
      );
    }),
});

export const {
  parcelQueued,
  parcelRefused,
  parcelRetried,
  parcelDelivered,
  parcelRemoved,
} = outboxSlice.actions;
