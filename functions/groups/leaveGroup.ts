import { Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { dropMember } from './membership';
import { mayOwnAnother } from './ownership';

export const leaveGroup = defineAction('leaveGroup', {
  run: (server, { groupId, successorId }, { uid }) =>
    dropMember(server, groupId, uid, async (tx, group) => {
      if (group.ownerId !== uid) {
        return {};
      }
      const ownerId = group.memberIds.find(
        id => id === successorId && id !== uid,
      );
      if (!ownerId) {
        throw new Refusal('successorNeeded');
      }
      if (!(await mayOwnAnother(server, tx, ownerId))) {
        throw new Refusal('successorAtLimit');
      }
      return { ownerId };
    }),
});
