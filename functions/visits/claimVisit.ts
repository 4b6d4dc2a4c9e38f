import {
  newVisit,
  Refusal,
  visitFollowing,
  visitIdOf,
  wasHeld,
} from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';

export const claimVisit = defineAction('claimVisit', {
  run: (server, key, { uid }) =>
    server.db.transaction(async tx => {
      const { db } = server;
      const now = server.now();
      await readGroupAs(server, key.groupId, uid, tx);
      const dinner = (
        await tx.get(db.dinners(key.groupId).doc(key.dinnerId))
      ).data();
      if (!dinner || !wasHeld(dinner, now)) {
        throw new Refusal('dinnerNotHeld');
      }
      const ref = db.visits(uid).doc(visitIdOf(key));
      const visit = (await tx.get(ref)).data() ?? newVisit(dinner, uid);
      const status = visit.status === 'removed' ? 'went' : visit.status;
      tx.set(
        ref,
        visitFollowing(dinner, { ...visit, status, isClaimed: true }, now),
      );
    }),
});
