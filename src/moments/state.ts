import { statePart } from '../store/statePart';
import { seenMomentsSchema, seenMomentsSlice } from './seenMoments';

export const momentState = {
  seenMoments: statePart(seenMomentsSlice, {
    per: 'account',
    schema: seenMomentsSchema,
  }),
};
