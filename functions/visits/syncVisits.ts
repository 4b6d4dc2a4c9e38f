import { difference, intersection, isEqual } from 'es-toolkit';
import {
  isSeated,
  newVisit,
  presumedDiners,
  visitFollowing,
  type VisitKey,
} from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';

/** Brings a dinner's visits in line with it, and makes those that are missing. */
export const syncVisits = (
  { db, now }: Server,
  { groupId, dinnerId }: VisitKey,
) =>
  db.transaction(async tx => {
    const dinner = (await tx.get(db.dinners(groupId).doc(dinnerId))).data();
    if (!dinner) {
      return;
    }
    const stored = await tx.get(
      db
        .all('visits')
        .where('groupId', '==', groupId)
        .where('dinnerId', '==', dinnerId),
    );
    const missing = difference(
      presumedDiners(dinner, now()),
      recordsOf(stored).map(visit => visit.userId),
    );

    if (missing.length > 0 && isSeated(dinner)) {
      // A dinner goes on naming people who have left the group or deleted their account.
      const group = (await tx.get(db.groups().doc(groupId))).data();
      for (const userId of intersection(missing, group?.memberIds ?? [])) {
        const visit = newVisit(dinner, userId);
        tx.set(db.visits(userId).doc(visit.id), visit);
      }
    }
    for (const doc of stored.docs) {
      const visit = visitFollowing(dinner, doc.data(), now());
      if (!isEqual(visit, doc.data())) {
        tx.set(doc.ref, visit);
      }
    }
  });
