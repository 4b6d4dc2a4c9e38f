import { createContext } from 'react';
import type { PaidFeature, Tier } from '../../domain';

/** Why the paywall opens. */
export interface Wish {
  feature?: PaidFeature;
  groupId?: string;
  /** The tier to show first. */
  tier?: Tier;
  /** What the person was doing. It runs once the feature is theirs and the paywall has gone. */
  carryOn?(): unknown;
}

export const PaywallContext = createContext<(wish: Wish) => void>(() => {
  throw new Error('The paywall opens only below a PaywallProvider.');
});
