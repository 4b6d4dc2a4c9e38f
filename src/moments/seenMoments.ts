import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';
import { z } from 'zod';

const MOST_KEPT = 100;

export const seenMomentsSchema = z.object({ names: z.array(z.string()) });

/** What plays only once, such as a draw or confetti, and has been shown to this person. */
export const seenMomentsSlice = createSlice({
  name: 'seenMoments',
  initialState: { names: [] as string[] },
  reducers: {
    momentSeen(state, { payload: name }: PayloadAction<string>) {
      state.names = union(state.names, [name]).slice(-MOST_KEPT);
    },
  },
});

export const { momentSeen } = seenMomentsSlice.actions;
