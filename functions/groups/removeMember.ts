import { Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { freshInvite } from './freshInvite';
import { dropMember } from './membership';
import { requireOwner } from './ownership';
import { readGroupAs } from './readGroupAs';

export const removeMember = defineAction('removeMember', {
  async run(server, { groupId, memberId }, { uid }) {
    requireOwner(await readGroupAs(server, groupId, uid), uid);
    if (memberId === uid) {
      throw new Refusal('successorNeeded');
    }
    await dropMember(server, groupId, memberId, (tx, group) => {
      // The group may have changed hands since the first look.
      requireOwner(group, uid);
      return freshInvite(server, tx);
    });
  },
});
