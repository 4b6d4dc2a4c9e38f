import { z } from 'zod';
import { idSchema, type Done } from '../core';
import { paymentNamesSchema } from './paymentNames';
import { splitTermsSchema } from './terms';

const splitKeySchema = z.object({ groupId: idSchema, splitId: idSchema });

export const billRequests = {
  /** The phone makes the id, so a repeated request makes no second split. */
  createSplit: splitKeySchema.extend({
    dinnerId: idSchema.optional(),
    terms: splitTermsSchema,
  }),
  /** For the payee. A debtor writes their own mark. */
  markShare: splitKeySchema.extend({ userId: idSchema, paid: z.boolean() }),
  deleteSplit: splitKeySchema,
  savePaymentNames: paymentNamesSchema,
};

export interface BillReplies {
  createSplit: Done;
  markShare: Done;
  deleteSplit: Done;
  savePaymentNames: Done;
}

export const billRefusals = {
  nobodyOwes: 'Nobody would owe you anything. Add someone else to the split.',
  sharerLeft: 'Someone in this split is no longer in the group.',
  splitAlreadySent:
    'An earlier try reached the chat without your latest changes. Send again for a new split, then delete the first.',
  payeeOnly: 'Only whoever paid the bill can mark other people’s shares.',
  splitNotYours:
    'Only whoever paid the bill, or the group’s owner, can delete it.',
};
