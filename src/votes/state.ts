import { statePart } from '../store/statePart';
import { castBallotsSchema, castBallotsSlice } from './ballot/castBallots';

export const voteState = {
  castBallots: statePart(castBallotsSlice, {
    per: 'account',
    schema: castBallotsSchema,
  }),
};
