import { isEqual, without, xor } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Group } from '../../domain';
import type { Server } from '../core/server';

/**
 * A leaver can no longer read the group, so their phones learn of it from their account.
 * A transaction reads before it writes: this reads, and returns the writing to call afterwards.
 */
export async function prepareFormerGroups(
  { db }: Server,
  tx: Transaction,
  group: Pick<Group, 'id' | 'memberIds'>,
  memberIds: string[],
) {
  const accounts = await Promise.all(
    xor(group.memberIds, memberIds).map(uid => tx.get(db.users().doc(uid))),
  );
  return () => {
    for (const account of accounts) {
      const before = account.data()?.formerGroupIds ?? [];
      const formerGroupIds = memberIds.includes(account.id)
        ? without(before, group.id)
        : [...before, group.id];
      if (account.exists && !isEqual(formerGroupIds, before)) {
        tx.update(account.ref, { formerGroupIds });
      }
    }
  };
}
