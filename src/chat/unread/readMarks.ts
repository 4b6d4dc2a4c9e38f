import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { groupForgotten } from '../../store/events';

export const readMarksSchema = z.object({
  readUpTo: z.record(z.string(), z.number()),
});

const initialState: z.infer<typeof readMarksSchema> = { readUpTo: {} };

/** How far each chat has been read on this phone. It moves with every message; the server's copy moves once a visit. */
export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    chatRead(
      { readUpTo },
      {
        payload: { groupId, upTo },
      }: PayloadAction<{ groupId: string; upTo: number }>,
    ) {
      readUpTo[groupId] = Math.max(readUpTo[groupId] ?? 0, upTo);
    },
  },
  extraReducers: builder =>
    builder.addCase(groupForgotten, ({ readUpTo }, { payload }) => {
      delete readUpTo[payload.groupId];
    }),
});

export const { chatRead } = readMarksSlice.actions;
