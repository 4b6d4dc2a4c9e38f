import { statePart } from '../store/statePart';
import { castBallotsSchema, castBallotsSlice } from './ballot/castBallots';
import { draftsSchema, draftsSlice } from './ballot/drafts';

export const voteState = {
  castBallots: statePart(castBallotsSlice, {
    per: 'account',
    schema: castBallotsSchema,
  }),
  drafts: statePart(draftsSlice, { per: 'account', schema: draftsSchema }),
};
