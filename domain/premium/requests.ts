import { z } from 'zod';

export const receiptSchema = z.object({
  receipt: z.string().min(1).max(20_000),
});

export const premiumRequests = {
  /** Serves a purchase, a renewal and Restore alike, and is safe to repeat. */
  redeemReceipt: receiptSchema,
};

export interface PremiumReplies {
  redeemReceipt: { isInForce: boolean };
}

export const premiumRefusals = {
  premiumNeeded: 'This needs Premium or Group Premium.',
  receiptNotValid: 'We couldn’t confirm that purchase with the store.',
  receiptUsed: 'That purchase belongs to another Tallyfork account.',
  groupHasPremium: 'This group already has Group Premium.',
  storeFailed: 'The store couldn’t finish that. Try again in a moment.',
};
