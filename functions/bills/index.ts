import type { Feature } from '../core/feature';
import { createSplit } from './createSplit';
import { deleteSplit } from './deleteSplit';
import { copyPaidMark, markShare } from './paidMarks';
import { savePaymentNames } from './paymentNames';

export const bills: Feature = {
  actions: [createSplit, markShare, deleteSplit, savePaymentNames],
  triggers: [copyPaidMark],
};
