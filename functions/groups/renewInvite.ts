import { defineAction } from '../core/feature';
import { changeGroup } from './changeGroup';
import { freshInvite } from './freshInvite';
import { requireOwner } from './ownership';
import { readGroupAs } from './readGroupAs';

export const renewInvite = defineAction('renewInvite', {
  run: (server, { groupId }, { uid }) =>
    server.db.transaction(async tx => {
      requireOwner(await readGroupAs(server, groupId, uid, tx), uid);
      changeGroup(server, tx, groupId, await freshInvite(server, tx));
    }),
});
