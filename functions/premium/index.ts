import type { Feature } from '../core/feature';
import { redeemReceipt } from './redeemReceipt';
import { storeNotices } from './storeNotices';

export const premium: Feature = {
  actions: [redeemReceipt],
  pages: [storeNotices],
};
