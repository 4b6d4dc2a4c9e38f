import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  noPaymentNames,
  Refusal,
  settlementOf,
  withPayments,
  type Group,
  type Payment,
  type Split,
} from '../../domain';
import { defineAction } from '../core/feature';
import type { Server } from '../core/server';
import { whenWritten } from '../core/triggers';
import { readGroupAs } from '../groups/readGroupAs';
import { readPaymentNames } from './paymentNames';

async function copyToSplit(
  server: Server,
  tx: Transaction,
  group: Group,
  split: Split,
  payment: Payment,
) {
  const shares = withPayments(split.shares, [payment]);
  if (isEqual(shares, split.shares)) {
    return;
  }
  const settlement = settlementOf({ ...split, shares }, group.memberIds);
  // Read afresh, since an undo may reopen a split after the names have changed.
  const payTo = settlement.isSettled
    ? noPaymentNames
    : await readPaymentNames(server, tx, split.creatorId);
  tx.update(server.db.splits(group.id).doc(split.id), {
    shares,
    payTo,
    ...settlement,
  });
}

export const markShare = defineAction('markShare', {
  run: (server, { userId, paid, ...key }, { uid }) =>
    server.db.transaction(async tx => {
      const { db } = server;
      const group = await readGroupAs(server, key.groupId, uid, tx);
      const split = (
        await tx.get(db.splits(key.groupId).doc(key.splitId))
      ).data();
      if (!split?.debtorIds.includes(userId)) {
        throw new Refusal('notFound');
      }
      if (split.creatorId !== uid) {
        throw new Refusal('payeeOnly');
      }
      const payment = { userId, paid, markedBy: uid };
      await copyToSplit(server, tx, group, split, payment);
      tx.set(db.payments(key).doc(userId), payment);
    }),
});

/** Home and the chat read a split alone, so it carries a copy of each debtor's mark. */
export const copyPaidMark = whenWritten<Payment>()(
  'copyPaidMark',
  'groups/{groupId}/splits/{splitId}/payments/{userId}',
  (server, { params: { userId, ...key } }) =>
    server.db.transaction(async tx => {
      const { db } = server;
      const group = (await tx.get(db.groups().doc(key.groupId))).data();
      const split = (
        await tx.get(db.splits(key.groupId).doc(key.splitId))
      ).data();
      const payment = (await tx.get(db.payments(key).doc(userId))).data();
      if (group && split && payment) {
        await copyToSplit(server, tx, group, split, payment);
      }
    }),
);
