import { DAY, HOUR, noAnswers } from '../../domain';
import { recordsOf } from '../core/database';
import { defineAction } from '../core/feature';

/** A visit to the same place this near in time is taken to be the same meal. */
const SAME_MEAL = 12 * HOUR;

export const addVisit = defineAction('addVisit', {
  limit: { max: 20, per: DAY },
  run: ({ db, now }, { placeId }, { uid }) =>
    db.transaction(async tx => {
      const nearby = await tx.get(
        db
          .visits(uid)
          .where('date', '>', now() - SAME_MEAL)
          .where('date', '<', now() + SAME_MEAL),
      );
      const known = recordsOf(nearby).find(
        visit => visit.placeId === placeId && visit.status === 'went',
      );
      if (known) {
        return { visitId: known.id };
      }
      const ref = db.visits(uid).doc();
      tx.create(ref, {
        id: ref.id,
        userId: uid,
        groupId: null,
        dinnerId: null,
        placeId,
        date: now(),
        status: 'went',
        isClaimed: true,
        askAt: null,
        ...noAnswers,
      });
      return { visitId: ref.id };
    }),
});
