import type { Transaction } from 'firebase-admin/firestore';
import { noPaymentNames, type PaymentNames } from '../../domain';
import { defineAction } from '../core/feature';
import type { Server } from '../core/server';

export async function readPaymentNames(
  { db }: Server,
  tx: Transaction,
  uid: string,
) {
  const { venmo, paypal } =
    (await tx.get(db.paymentNames().doc(uid))).data() ?? noPaymentNames;
  return { venmo, paypal };
}

async function copyToUnsettledSplits(
  { db }: Server,
  tx: Transaction,
  uid: string,
  payTo: PaymentNames,
) {
  const unsettled = await tx.get(
    db
      .all('splits')
      .where('creatorId', '==', uid)
      .where('isSettled', '==', false),
  );
  unsettled.docs.forEach(({ ref }) => tx.update(ref, { payTo }));
}

export const savePaymentNames = defineAction('savePaymentNames', {
  run: (server, names, { uid }) =>
    server.db.transaction(async tx => {
      await copyToUnsettledSplits(server, tx, uid, names);
      tx.set(server.db.paymentNames().doc(uid), names);
    }),
});

/** For account deletion: removes the names and every copy of them. */
export const forgetPaymentNames = (server: Server, uid: string) =>
  server.db.transaction(async tx => {
    await copyToUnsettledSplits(server, tx, uid, noPaymentNames);
    tx.delete(server.db.paymentNames().doc(uid));
  });
