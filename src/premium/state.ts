import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union, without } from 'es-toolkit';
import { z } from 'zod';
import type { Receipt } from '../services/billing';
import { statePart } from '../store/statePart';

/** Receipts that the server has yet to answer. They are paid for, so they outlast a restart. */
const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: { unanswered: [] as Receipt[] },
  reducers: {
    receiptReceived(state, { payload }: PayloadAction<Receipt>) {
      state.unanswered = union(state.unanswered, [payload]);
    },
    receiptAnswered(state, { payload }: PayloadAction<Receipt>) {
      state.unanswered = without(state.unanswered, payload);
    },
  },
});

export const { receiptReceived, receiptAnswered } = receiptsSlice.actions;

export const premiumState = {
  receipts: statePart(receiptsSlice, {
    per: 'account',
    schema: z.object({ unanswered: z.array(z.string()) }),
  }),
};
