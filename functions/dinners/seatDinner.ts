import type { Transaction } from 'firebase-admin/firestore';
import { newDinner, type VoteState } from '../../domain';
import type { Server } from '../core/server';

/** Gives a vote's dinner its place. Those already on the way stay with the dinner when it moves. */
export function seatDinner(
  { db }: Server,
  tx: Transaction,
  { vote, dinner, now }: VoteState,
  placeId: string,
) {
  const ref = db.dinners(vote.groupId).doc(vote.dinnerId);
  const { id: voteId, groupId, eventId } = vote;
  const seating = { voteId, placeId, ...(eventId && { ownPlaceId: placeId }) };
  if (dinner) {
    tx.update(ref, seating);
    return;
  }
  // A meal that was "now" when the vote began cannot start before it ends.
  const mealAt = Math.max(vote.mealAt, now);
  tx.set(ref, {
    ...newDinner({ id: ref.id, groupId, eventId, mealAt }),
    ...seating,
  });
}
