import type { Transaction } from 'firebase-admin/firestore';
import { isSameMeal, Refusal, type Dinner } from '../../domain';
import { recordsOf } from '../core/database';
import { defineAction } from '../core/feature';
import type { Server } from '../core/server';
import { readGroupAs } from '../groups/readGroupAs';
import { openVotesOf } from '../votes/voteState';
import { keepWinnersInStep } from './keepWinnersInStep';
import { readPlannedDinner } from './plannedDinner';

/** An ordinary vote that was really for this date joins it, so that one meal is not remembered as two. */
async function adoptVote(
  { db }: Server,
  tx: Transaction,
  { id: dinnerId, groupId, eventId, mealAt }: Dinner,
  voteId: string,
) {
  const ref = db.dinners(groupId).doc(voteId);
  const unplanned = (await tx.get(ref)).data();
  if (unplanned?.eventId !== null || !isSameMeal(unplanned, { mealAt })) {
    return null;
  }
  if (Object.keys({ ...unplanned.onTheWay, ...unplanned.diners }).length > 0) {
    return null;
  }
  tx.delete(ref);
  tx.update(db.votes(groupId).doc(voteId), { dinnerId, eventId, mealAt });
  return voteId;
}

export const setDatePlace = defineAction('setDatePlace', {
  run: (server, { groupId, placeId, voteId, ...date }, { uid }) =>
    server.db.transaction(async tx => {
      const group = await readGroupAs(server, groupId, uid, tx);
      const [{ plan, dinner, change }, openVotes] = await Promise.all([
        readPlannedDinner(server, groupId, date, tx),
        tx.get(openVotesOf(server, groupId)).then(recordsOf),
      ]);
      if (placeId === (dinner.ownPlaceId ?? null)) {
        return;
      }
      if (openVotes.some(vote => vote.dinnerId === dinner.id)) {
        throw new Refusal('dateIsVoting');
      }
      const seating = {
        ownPlaceId: placeId,
        placeId: placeId ?? plan.placeId,
        voteId: voteId ? await adoptVote(server, tx, dinner, voteId) : null,
      };
      change(tx, seating);
      keepWinnersInStep(server, tx, group, [
        { before: dinner, after: { ...dinner, ...seating } },
      ]);
    }),
});
