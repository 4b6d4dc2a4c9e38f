import { difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { prepareCardNotes } from './changeCards';
import { openVotesOf } from './voteState';

/** Keeps a group's open votes in step with its members: joiners may vote and are looked out for, and a leaver's ballot goes. */
export async function updateVoters(
  server: Server,
  tx: Transaction,
  groupId: string,
  memberIds: string[],
) {
  const { db } = server;
  const votes = recordsOf(await tx.get(openVotesOf(server, groupId)));
  const noteWriters = await Promise.all(
    votes.map(async vote => {
      const dinner = await tx.get(db.dinners(groupId).doc(vote.dinnerId));
      return prepareCardNotes(
        server,
        tx,
        { ...vote, memberIds },
        dinner.data(),
      );
    }),
  );

  noteWriters.forEach(write => write());
  for (const vote of votes) {
    tx.update(db.votes(groupId).doc(vote.id), { memberIds });
    for (const leaverId of difference(vote.memberIds, memberIds)) {
      tx.delete(db.ballots({ groupId, voteId: vote.id }).doc(leaverId));
    }
  }
}
