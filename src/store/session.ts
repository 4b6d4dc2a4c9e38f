import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  userId: string | null;
  isOnline: boolean;
}

const initialState: SessionState = { userId: null, isOnline: true };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened(state, { payload }: PayloadAction<string | null>) {
      state.userId = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const { sessionOpened, connectionChanged } = sessionSlice.actions;
