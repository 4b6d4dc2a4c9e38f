import { defineAction } from '../core/feature';
import { changeGroup } from './changeGroup';
import { requireOwner } from './ownership';
import { readGroupAs } from './readGroupAs';

export const renameGroup = defineAction('renameGroup', {
  run: (server, { groupId, name }, { uid }) =>
    server.db.transaction(async tx => {
      requireOwner(await readGroupAs(server, groupId, uid, tx), uid);
      changeGroup(server, tx, groupId, { name });
    }),
});
