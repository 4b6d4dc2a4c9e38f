import type { Transaction } from 'firebase-admin/firestore';
import type { Dinner, Vote } from '../../domain';
import type { Server } from '../core/server';

/** Keeps an open vote in step with its planned dinner: it ends before the meal, and goes if the meal does. */
export function keepVoteInStep(
  { db }: Server,
  tx: Transaction,
  vote: Vote,
  { isSkipped, mealAt }: Dinner,
) {
  const { id: voteId, groupId } = vote;
  const ref = db.votes(groupId).doc(voteId);
  if (isSkipped) {
    tx.delete(ref);
    tx.delete(db.decks(groupId).doc(voteId));
    for (const userId of vote.memberIds) {
      tx.delete(db.ballots({ groupId, voteId }).doc(userId));
    }
  } else if (mealAt !== vote.mealAt) {
    tx.update(ref, { mealAt, deadline: Math.min(vote.deadline, mealAt) });
  }
}
