import { productIds } from '../../domain';
import type { KeyValueStorage } from '../../src/services';
import type { Billing, Receipt } from '../../src/services/billing';
import type { Controls } from './controls';
import { fakeReceipt, newSubscription } from './receipts';

const PRICES = { premium_m: 399, premium_y: 2999, group_m: 799, group_y: 5999 };
const PURCHASES = 'fakeStore/purchases';

/** A store that charges nothing. The `receipt` signal is its news of a renewal or a lapse. */
export function createBilling(
  controls: Controls,
  storage: KeyValueStorage,
): Billing {
  async function purchases(): Promise<Receipt[]> {
    if (controls.isOn('storeFails')) {
      throw new Error('The store refused.');
    }
    return JSON.parse((await storage.getItem(PURCHASES)) ?? '[]');
  }

  return {
    getProducts: async () =>
      controls.isOn('noStore')
        ? []
        : productIds.map(id => ({ id, price: PRICES[id], currency: 'USD' })),

    async purchase(product, groupId) {
      const receipt = fakeReceipt(
        newSubscription(product, Date.now(), groupId),
      );
      await storage.setItem(
        PURCHASES,
        JSON.stringify([...(await purchases()), receipt]),
      );
      return receipt;
    },

    restore: purchases,
    onEntitlementChange: listener => controls.on('receipt', listener),
  };
}
