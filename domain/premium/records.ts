import { collectionAt } from '../core';

export type Tier = 'premium' | 'group';
export type BillingPeriod = 'month' | 'year';

export const productIds = [
  'premium_m',
  'premium_y',
  'group_m',
  'group_y',
] as const;

export type ProductId = (typeof productIds)[number];

export const productTerms: Record<
  ProductId,
  { tier: Tier; period: BillingPeriod }
> = {
  premium_m: { tier: 'premium', period: 'month' },
  premium_y: { tier: 'premium', period: 'year' },
  group_m: { tier: 'group', period: 'month' },
  group_y: { tier: 'group', period: 'year' },
};

export const entitlementStatuses = ['active', 'grace', 'expired'] as const;

type EntitlementStatus = (typeof entitlementStatuses)[number];

/** What the store says of one subscription at one moment. A genuine receipt holds one. */
export interface Statement {
  /** The same through every renewal. */
  subscriptionId: string;
  product: ProductId;
  /** The group that Group Premium was bought for. */
  groupId: string | null;
  status: EntitlementStatus;
  /** When access ends: in grace, the end of the grace period. */
  expiresAt: number;
  statedAt: number;
}

/** A subscription's latest statement, and the account that it serves. */
export interface Entitlement extends Omit<Statement, 'subscriptionId'> {
  id: string;
  userId: string;
}

export const premiumCollections = {
  entitlements: () => collectionAt<Entitlement>('entitlements'),
};
