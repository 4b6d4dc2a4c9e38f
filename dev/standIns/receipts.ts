import { nanoid } from '@reduxjs/toolkit';
import { attempt } from 'es-toolkit';
import moment from 'moment';
import { z } from 'zod';
import {
  entitlementStatuses,
  idSchema,
  productIds,
  productTerms,
  timeSchema,
  type ProductId,
  type Statement,
} from '../../domain';
import type { ReceiptVerifier } from '../../functions/premium/services';

const fakeReceiptSchema = z.object({
  fakeStore: z.object({
    subscriptionId: z.string(),
    product: z.enum(productIds),
    groupId: idSchema.nullable(),
    status: z.enum(entitlementStatuses),
    expiresAt: timeSchema,
    statedAt: timeSchema,
  }),
});

export const newSubscription = (
  product: ProductId,
  now: number,
  groupId: string | null = null,
): Statement => ({
  subscriptionId: nanoid(),
  product,
  groupId,
  status: 'active',
  expiresAt: moment(now).add(1, productTerms[product].period).valueOf(),
  statedAt: now,
});

/** Unsigned, so anyone can write one: only the dev verifier believes it. */
export const fakeReceipt = (statement: Statement) =>
  JSON.stringify({ fakeStore: statement });

export const verifyFakeReceipt: ReceiptVerifier = async receipt => {
  const [, json] = attempt(() => JSON.parse(receipt));
  return fakeReceiptSchema.safeParse(json).data?.fakeStore;
};
