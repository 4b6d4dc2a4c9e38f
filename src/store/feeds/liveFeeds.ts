import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '../../api/problems';

interface LiveFeed {
  data?: unknown;
  hasMore?: boolean;
  problem?: Problem;
}

interface Delivery {
  key: string;
  data: unknown;
  hasMore: boolean;
  at: number;
}

/** What each open listener last heard. */
export const liveFeedsSlice = createSlice({
  name: 'liveFeeds',
  initialState: {} as Record<string, LiveFeed>,
  reducers: {
    feedDelivered(
      state,
      { payload: { key, data, hasMore } }: PayloadAction<Delivery>,
    ) {
      state[key] = { data, hasMore };
    },
    feedFailed(
      state,
      {
        payload: { key, problem },
      }: PayloadAction<{ key: string; problem: Problem }>,
    ) {
      state[key] = { problem };
    },
    feedClosed(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const { feedDelivered, feedFailed, feedClosed } = liveFeedsSlice.actions;
