import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { PushPermission } from '../services/push';
import { statePart } from '../store/statePart';

const MOST_REMEMBERED = 300;

const ledgerSchema = z.object({
  /** The latest notes that were shown, or passed over. */
  shownIds: z.array(z.string()),
  /** When each reminder that the phone holds is due, on its own clock. */
  scheduled: z.record(z.string(), z.number()),
});

type Ledger = z.infer<typeof ledgerSchema>;

const ledgerSlice = createSlice({
  name: 'notifications',
  initialState: { shownIds: [], scheduled: {} } as Ledger,
  reducers: {
    noteHandled(state, { payload: id }: PayloadAction<string>) {
      state.shownIds = [...state.shownIds, id].slice(-MOST_REMEMBERED);
    },
    reminderSet(state, { payload }: PayloadAction<{ id: string; at: number }>) {
      state.scheduled[payload.id] = payload.at;
    },
    reminderCancelled(state, { payload: id }: PayloadAction<string>) {
      delete state.scheduled[id];
    },
  },
});

const permissionSlice = createSlice({
  name: 'pushPermission',
  initialState: null as PushPermission | null,
  reducers: {
    permissionRead: (_state, { payload }: PayloadAction<PushPermission>) =>
      payload,
  },
});

export const { noteHandled, reminderSet, reminderCancelled } =
  ledgerSlice.actions;
export const { permissionRead } = permissionSlice.actions;

export const notificationState = {
  notifications: statePart(ledgerSlice, {
    per: 'account',
    schema: ledgerSchema,
  }),
  pushPermission: statePart(permissionSlice),
};
