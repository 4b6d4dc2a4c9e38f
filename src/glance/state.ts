import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { statePart } from '../store/statePart';

const registrationSchema = z.object({
  /** The sign-in under which the server last heard of this phone, and when. */
  signIn: z.string().nullable(),
  at: z.number(),
});

type Registration = z.infer<typeof registrationSchema>;

const registrationSlice = createSlice({
  name: 'registration',
  initialState: { signIn: null, at: 0 } as Registration,
  reducers: {
    deviceRegistered: (_state, { payload }: PayloadAction<Registration>) =>
      payload,
  },
});

/** A hash names nobody and can only end its token, so it may outlast a sign-out. */
const tokenHashesSchema = z.object({
  inUse: z.string().nullable(),
  toHandBack: z.array(z.string()),
});

type TokenHashes = z.infer<typeof tokenHashesSchema>;

const tokenHashesSlice = createSlice({
  name: 'tokenHashes',
  initialState: { inUse: null, toHandBack: [] } as TokenHashes,
  reducers: {
    tokenIssued(state, { payload: hash }: PayloadAction<string>) {
      state.inUse = hash;
    },
    tokenGivenUp(state) {
      if (state.inUse) {
        state.toHandBack.push(state.inUse);
        state.inUse = null;
      }
    },
    tokenHandedBack(state, { payload: hash }: PayloadAction<string>) {
      state.toHandBack = state.toHandBack.filter(each => each !== hash);
    },
  },
});

export const { deviceRegistered } = registrationSlice.actions;
export const { tokenIssued, tokenGivenUp, tokenHandedBack } =
  tokenHashesSlice.actions;

export const glanceState = {
  registration: statePart(registrationSlice, {
    per: 'account',
    schema: registrationSchema,
  }),
  tokenHashes: statePart(tokenHashesSlice, {
    per: 'device',
    schema: tokenHashesSchema,
  }),
};
