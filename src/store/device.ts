import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { SECOND } from '../../domain';

export const deviceSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** The server's clock less the phone's. */
  clockOffset: z.number(),
  /** Links that opened the app and wait to be acted on: an invite outlasts signing in. */
  links: z.array(z.string()),
});

type DeviceState = z.infer<typeof deviceSchema>;

const initialState: DeviceState = {
  appearance: 'system',
  clockOffset: 0,
  links: [],
};

const LINKS_KEPT = 5;

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appearanceChosen(
      state,
      { payload }: PayloadAction<DeviceState['appearance']>,
    ) {
      state.appearance = payload;
    },
    clockCompared(state, { payload: offset }: PayloadAction<number>) {
      // A smaller difference is the reply's time on the wire, and would make countdowns stutter.
      if (Math.abs(offset - state.clockOffset) > 2 * SECOND) {
        state.clockOffset = offset;
      }
    },
    linkArrived(state, { payload: url }: PayloadAction<string>) {
      state.links = [...state.links.filter(link => link !== url), url].slice(
        -LINKS_KEPT,
      );
    },
    linkHandled(state, { payload: url }: PayloadAction<string>) {
      state.links = state.links.filter(link => link !== url);
    },
  },
});

export const { appearanceChosen, clockCompared, linkArrived, linkHandled } =
  deviceSlice.actions;

export const serverNow = ({ device }: { device: DeviceState }) =>
  Date.now() + device.clockOffset;
