import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { answersOf, type Visit } from '../../domain';
import { whenWritten } from '../core/triggers';
import { recount } from './recount';

/** Copies a visit, as it now stands, into its dinner's diners and its place's totals. */
export const countVisit = whenWritten<Visit>()(
  'countVisit',
  'users/{userId}/visits/{visitId}',
  async (server, { params: { userId, visitId }, before, after }) => {
    const { db } = server;
    const known = after ?? before;
    // Read outside the transaction, so that a table answering at once does not queue for its lock.
    const dinner = known?.groupId
      ? await db.dinners(known.groupId).doc(known.dinnerId).get()
      : undefined;

    await db.transaction(async tx => {
      const visit = (await tx.get(db.visits(userId).doc(visitId))).data();
      const standing = visit?.status === 'went' ? visit : undefined;
      await recount(server, tx, `${userId}_${visitId}`, standing);
      if (dinner?.exists) {
        tx.update(
          dinner.ref,
          new FieldPath('diners', userId),
          standing ? answersOf(standing) : FieldValue.delete(),
        );
      }
    });
  },
);
