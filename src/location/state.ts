import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { DAY, pointSchema, type AddressMatch } from '../../domain';
import { statePart } from '../store/statePart';

/** Google lets geocoded coordinates be kept this long. */
const ADDRESS_LIFETIME = 30 * DAY;

type ChosenAddress = AddressMatch & { chosenAt: number };

const searchCenterSchema = z.object({
  address: z
    .object({ label: z.string(), center: pointSchema, chosenAt: z.number() })
    .nullable()
    .transform(address =>
      address && Date.now() < address.chosenAt + ADDRESS_LIFETIME
        ? address
        : null,
    ),
});

/** Where this person last chose to look: an address, or with none, wherever the phone is. */
const searchCenterSlice = createSlice({
  name: 'searchCenter',
  initialState: { address: null as ChosenAddress | null },
  reducers: {
    addressChosen(state, { payload }: PayloadAction<ChosenAddress>) {
      state.address = payload;
    },
    nearMeChosen(state) {
      state.address = null;
    },
  },
});

export const { addressChosen, nearMeChosen } = searchCenterSlice.actions;

export const locationState = {
  searchCenter: statePart(searchCenterSlice, {
    per: 'account',
    schema: searchCenterSchema,
  }),
};
