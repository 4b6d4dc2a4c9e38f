import { defineAction } from '../core/feature';
import { clearContents, dissolve } from './dissolve';
import { requireOwner } from './ownership';
import { findGroupAs } from './readGroupAs';

export const deleteGroup = defineAction('deleteGroup', {
  async run(server, { groupId }, { uid }) {
    const wasThere = await server.db.transaction(async tx => {
      const group = await findGroupAs(server, groupId, uid, tx);
      if (group) {
        requireOwner(group, uid);
        await dissolve(server, tx, group);
      }
      return group !== undefined;
    });
    if (wasThere) {
      await clearContents(server, groupId);
    }
  },
});
