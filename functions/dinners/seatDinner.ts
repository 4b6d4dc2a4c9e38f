import type { Transaction } from 'firebase-admin/firestore';
import type { VoteState } from '../../domain';
import type { Server } from '../core/server';

/** Gives a vote's dinner its place. Those already on the way stay with the dinner when it moves. */
export function seatDinner(
  { db }: Server,
  tx: Transaction,
  { vote, dinner, now }: VoteState,
  placeId: string,
) {
  const ref = db.dinners(vote.groupId).doc(vote.dinnerId);
  if (dinner) {
    tx.update(ref, { voteId: vote.id, placeId });
    return;
  }
  tx.set(ref, {
    id: ref.id,
    groupId: vote.groupId,
    // A meal that was "now" when the vote began cannot start before it ends.
    mealAt: Math.max(vote.mealAt, now),
    eventId: vote.eventId,
    voteId: vote.id,
    placeId,
    onTheWay: {},
    rsvps: {},
    isSkipped: false,
    diners: {},
  });
}
