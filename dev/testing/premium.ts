import type { ProductId, Statement } from '../../domain';
import { fakeReceipt, newSubscription } from '../standIns/receipts';
import type { TestPerson } from './people';

type Clocked = { now(): number };

async function subscribe(
  { now }: Clocked,
  buyer: TestPerson,
  product: ProductId,
  groupId?: string,
) {
  const bought = newSubscription(product, now(), groupId);
  let { statedAt } = bought;
  const restate = (changes: Partial<Statement>) =>
    buyer.call('redeemReceipt', {
      receipt: fakeReceipt({ ...bought, statedAt: statedAt++, ...changes }),
    });

  await restate({});
  return {
    ...bought,
    restate,
    lapse: () => restate({ status: 'expired', expiresAt: now() }),
  };
}

/** A year of Premium, bought with the fake store's receipt. `lapse()` on the result ends it. */
export const grantPremium = (server: Clocked, buyer: TestPerson) =>
  subscribe(server, buyer, 'premium_y');

export const grantGroupPremium = (
  server: Clocked,
  payer: TestPerson,
  group: { id: string },
) => subscribe(server, payer, 'group_y', group.id);
