import type { Transaction } from 'firebase-admin/firestore';
import { prepareSplitsFor } from '../bills/prepareSplitsFor';
import type { Server } from '../core/server';
import { updateVoters } from '../votes/updateVoters';

/**
 * Running votes and unsettled splits each list who may read them, so they change with the group's members.
 * It reads and then writes, so it comes after the transaction's other reads and before its other writes.
 */
export async function followMembership(
  server: Server,
  tx: Transaction,
  groupId: string,
  memberIds: string[],
) {
  const updateSplits = await prepareSplitsFor(server, tx, groupId, memberIds);
  await updateVoters(server, tx, groupId, memberIds);
  updateSplits();
}
