import { difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Server } from '../core/server';
import { openVotesOf } from './voteState';

/** Keeps a group's open votes in step with its members: joiners may vote, and a leaver's ballot goes. */
export async function updateVoters(
  server: Server,
  tx: Transaction,
  groupId: string,
  memberIds: string[],
) {
  const open = await tx.get(openVotesOf(server, groupId));
  for (const vote of open.docs) {
    const ballots = server.db.ballots({ groupId, voteId: vote.id });
    tx.update(vote.ref, { memberIds });
    for (const leaverId of difference(vote.data().memberIds, memberIds)) {
      tx.delete(ballots.doc(leaverId));
    }
  }
}
