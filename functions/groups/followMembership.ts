import type { Transaction } from 'firebase-admin/firestore';
import type { Group } from '../../domain';
import { prepareSplitsFor } from '../bills/prepareSplitsFor';
import type { Server } from '../core/server';
import { updateVoters } from '../votes/updateVoters';
import { prepareFormerGroups } from './formerGroups';

/**
 * Running votes, unsettled splits and the accounts of those who come or go all change with the group's members.
 * It reads and then writes, so it comes after the transaction's other reads and before its other writes.
 */
export async function followMembership(
  server: Server,
  tx: Transaction,
  group: Group,
  memberIds: string[],
) {
  const updateSplits = await prepareSplitsFor(server, tx, group.id, memberIds);
  const updateAccounts = await prepareFormerGroups(
    server,
    tx,
    group,
    memberIds,
  );
  await updateVoters(server, tx, group.id, memberIds);
  updateSplits();
  updateAccounts();
}
