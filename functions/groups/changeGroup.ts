import {
  FieldValue,
  type Transaction,
  type UpdateData,
} from 'firebase-admin/firestore';
import type { Group, Member } from '../../domain';
import type { Server } from '../core/server';

/** Every change to a group comes through here: phones ask only for groups stamped since their own copy. */
export function changeGroup(
  { db }: Server,
  tx: Transaction,
  groupId: string,
  changes: UpdateData<Group>,
) {
  tx.update(db.groups().doc(groupId), {
    ...changes,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** The group must have been read in this transaction. */
export function changeMember(
  server: Server,
  tx: Transaction,
  { id, members }: Group,
  uid: string,
  changes: Partial<Member>,
) {
  changeGroup(server, tx, id, {
    members: { ...members, [uid]: { ...members[uid], ...changes } },
  });
}
