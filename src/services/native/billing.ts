import type { Billing } from '../billing';

/** No store is connected, so nothing is on sale. */
export const billing: Billing = {
  getProducts: async () => [],
  purchase: () => Promise.reject(new Error('No store is connected.')),
  restore: async () => [],
  onEntitlementChange: () => () => {},
};
