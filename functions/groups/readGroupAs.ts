import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../domain';
import type { Server } from '../core/server';

/** The group, for one of its members. To anyone else a group that exists looks like one that does not. */
export async function readGroupAs(
  { db }: Server,
  groupId: string,
  uid: string,
  tx?: Transaction,
) {
  const ref = db.groups().doc(groupId);
  const group = (await (tx ? tx.get(ref) : ref.get())).data();
  if (!group?.memberIds.includes(uid)) {
    throw new Refusal('notMember');
  }
  return group;
}
