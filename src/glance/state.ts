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

export const { deviceRegistered } = registrationSlice.actions;

export const glanceState = {
  registration: statePart(registrationSlice, {
    per: 'account',
    schema: registrationSchema,
  }),
};
