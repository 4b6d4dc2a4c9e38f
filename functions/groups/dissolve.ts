import type { Transaction } from 'firebase-admin/firestore';
import { MINUTE, type Group } from '../../domain';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { followMembership } from './followMembership';

/** Longer than any request that was under way when its group was deleted. */
const LAST_WRITES = 2 * MINUTE;

/** Shuts everyone out at once, and leaves a marker by which the sweep finishes the job after a crash. */
export async function dissolve(server: Server, tx: Transaction, group: Group) {
  const { db, now } = server;
  await followMembership(server, tx, group, []);
  tx.delete(db.groups().doc(group.id));
  tx.set(db.deletedGroups().doc(group.id), { deletedAt: now() });
}

export const clearContents = ({ db }: Server, groupId: string) =>
  db.firestore.recursiveDelete(db.groups().doc(groupId));

export async function clearDeletedGroups(server: Server) {
  const markers = await server.db
    .deletedGroups()
    .where('deletedAt', '<=', server.now() - LAST_WRITES)
    .get();
  await attemptEach(markers.docs, async marker => {
    await clearContents(server, marker.id);
    await marker.ref.delete();
  });
}
