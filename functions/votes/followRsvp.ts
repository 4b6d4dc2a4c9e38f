import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Dinner, Group, Vote } from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { prepareCardNotes } from './changeCards';
import { openVotesOf } from './voteState';

/** The `castAt` of a ballot that stands for "Not going" alone, which any real one replaces. */
const NEVER_CAST = 0;

export function sitOut(
  { db }: Server,
  tx: Transaction,
  { id: voteId, groupId }: Vote,
  userId: string,
  castAt = NEVER_CAST,
) {
  tx.set(db.ballots({ groupId, voteId }).doc(userId), {
    voteId,
    userId,
    castAt,
    satOut: true,
    submittedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * For a member who has just said "Not going", or taken it back: their date's open vote follows, and so
 * do the warnings on its cards. It reads and then writes.
 */
export async function followRsvp(
  server: Server,
  tx: Transaction,
  group: Group,
  dinner: Dinner,
  { userId, answeredAt }: { userId: string; answeredAt: number },
) {
  const { db } = server;
  const vote = recordsOf(await tx.get(openVotesOf(server, group.id))).find(
    ({ dinnerId }) => dinnerId === dinner.id,
  );
  if (!vote) {
    return;
  }
  const [ballot, writeCardNotes] = await Promise.all([
    tx.get(db.ballots({ groupId: group.id, voteId: vote.id }).doc(userId)),
    prepareCardNotes(server, tx, vote, dinner),
  ]);

  const castAt = ballot.data()?.castAt;
  if (dinner.rsvps[userId] === 'notGoing') {
    // This may run late, and a ballot cast since the answer is their last word.
    if ((ballot.data()?.submittedAt ?? 0) <= answeredAt) {
      sitOut(server, tx, vote, userId, castAt && castAt + 1);
    }
  } else if (castAt === NEVER_CAST) {
    tx.delete(ballot.ref);
  }

  writeCardNotes();
}
