import type { Transaction } from 'firebase-admin/firestore';
import {
  FREE_GROUP_LIMIT,
  hasRoomForGroup,
  Refusal,
  type Group,
} from '../../domain';
import type { Server } from '../core/server';

export function requireOwner(group: Group, uid: string) {
  if (group.ownerId !== uid) {
    throw new Refusal('ownerOnly');
  }
}

/** Counted in the transaction that adds the group, so simultaneous requests cannot share the last place. */
export async function mayOwnAnother(
  { db, now }: Server,
  tx: Transaction,
  uid: string,
) {
  const user = (await tx.get(db.users().doc(uid))).data();
  const owned = await tx.get(
    db.groups().where('ownerId', '==', uid).limit(FREE_GROUP_LIMIT),
  );
  return user !== undefined && hasRoomForGroup(user, owned.size, now());
}
