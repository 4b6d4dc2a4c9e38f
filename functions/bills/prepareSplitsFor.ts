import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { settlementOf } from '../../domain';
import type { Server } from '../core/server';

/**
 * Whoever is in a split's `openFor` may read it, so that list changes with the group's members.
 * A transaction reads before it writes: this reads, and returns the writing to call afterwards.
 */
export async function prepareSplitsFor(
  { db }: Server,
  tx: Transaction,
  groupId: string,
  memberIds: string[],
) {
  const unsettled = await tx.get(
    db.splits(groupId).where('isSettled', '==', false),
  );
  return () => {
    for (const split of unsettled.docs) {
      const { openFor } = settlementOf(split.data(), memberIds);
      if (!isEqual(openFor, split.data().openFor)) {
        tx.update(split.ref, { openFor });
      }
    }
  };
}
