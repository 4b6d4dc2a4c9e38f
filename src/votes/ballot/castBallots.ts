import { createSlice } from '@reduxjs/toolkit';
import { omitBy, pick } from 'es-toolkit';
import { z } from 'zod';
import { choiceSchema, DAY } from '../../../domain';
import { groupForgotten } from '../../store/events';
import { parcelQueued, parcelRefused } from '../../store/outbox/outboxSlice';

const KEPT_FOR = 3 * DAY;

const castSchema = z.object({
  groupId: z.string(),
  choice: choiceSchema,
  castAt: z.number(),
});

type Casts = Partial<Record<string, z.infer<typeof castSchema>>>;

export const castBallotsSchema = z.object({
  byParcel: z
    .record(z.string(), castSchema)
    .transform(casts =>
      omitBy(casts, ({ castAt }) => castAt + KEPT_FOR < Date.now()),
    ),
});

export const ballotParcelId = (voteId: string) => `ballot/${voteId}`;

/**
 * The last ballot that this phone cast in each vote. The outbox lets go of a ballot before the
 * listener brings it back, and without this the member would seem not to have voted in between.
 */
export const castBallotsSlice = createSlice({
  name: 'castBallots',
  initialState: { byParcel: {} as Casts },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(parcelQueued, (state, { payload: { id, parcel } }) => {
        if (parcel.kind === 'ballot') {
          state.byParcel[id] = pick(parcel, ['groupId', 'choice', 'castAt']);
        }
      })
      .addCase(parcelRefused, (state, { payload: { id } }) => {
        delete state.byParcel[id];
      })
      .addCase(groupForgotten, (state, { payload: { groupId } }) => {
        state.byParcel = omitBy(
          state.byParcel,
          cast => cast?.groupId === groupId,
        );
      }),
});
