import type { Transaction } from 'firebase-admin/firestore';
import type { Server } from '../core/server';

/**
 * Keeps a group's running votes in step with its members: joiners may vote, and a leaver's ballot goes.
 * It reads and then writes, so it comes after the transaction's other reads and before its other writes.
 */
export async function followMembership(
  { db }: Server,
  tx: Transaction,
  groupId: string,
  memberIds: string[],
) {
  const running = await tx.get(
    db.votes(groupId).where('status', 'in', ['building', 'open']),
  );
  for (const vote of running.docs) {
    tx.update(vote.ref, { memberIds });
    for (const leaverId of vote
      .data()
      .memberIds.filter(id => !memberIds.includes(id))) {
      tx.delete(db.ballots({ groupId, voteId: vote.id }).doc(leaverId));
    }
  }
}
