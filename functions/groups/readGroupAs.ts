import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../domain';
import { readIn } from '../core/readIn';
import type { Server } from '../core/server';

/** The group, for one of its members. To anyone else a group that exists looks like one that does not. */
export async function findGroupAs(
  { db }: Server,
  groupId: string,
  uid: string,
  tx?: Transaction,
) {
  const ref = db.groups().doc(groupId);
  const group = (await readIn(tx, ref)).data();
  return group?.memberIds.includes(uid) ? group : undefined;
}

/** The same, refusing anyone else. */
export async function readGroupAs(...asked: Parameters<typeof findGroupAs>) {
  const group = await findGroupAs(...asked);
  if (!group) {
    throw new Refusal('notMember');
  }
  return group;
}
