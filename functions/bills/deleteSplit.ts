import { canDeleteSplit, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';

export const deleteSplit = defineAction('deleteSplit', {
  run: (server, key, { uid }) =>
    server.db.transaction(async tx => {
      const group = await readGroupAs(server, key.groupId, uid, tx);
      const ref = server.db.splits(key.groupId).doc(key.splitId);
      const split = (await tx.get(ref)).data();
      if (!split) {
        return;
      }
      if (!canDeleteSplit(split, group, uid)) {
        throw new Refusal('splitNotYours');
      }
      split.debtorIds.forEach(id => tx.delete(server.db.payments(key).doc(id)));
      tx.delete(ref);
    }),
});
