import { hasInviteExpired, isGroupFull, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { findByCode } from './findByCode';
import { addMember } from './membership';

export const joinGroup = defineAction('joinGroup', {
  async run(server, { code }, caller) {
    const { db, now } = server;
    const { id: groupId, inviteCode } = await findByCode(server, code, caller);

    await db.transaction(async tx => {
      const group = (await tx.get(db.groups().doc(groupId))).data();
      if (group?.memberIds.includes(caller.uid)) {
        return;
      }
      if (group?.inviteCode !== inviteCode || hasInviteExpired(group, now())) {
        throw new Refusal('inviteNotValid');
      }
      if (isGroupFull(group)) {
        throw new Refusal('groupFull');
      }
      await addMember(server, tx, group, caller.uid);
    });
    return { groupId };
  },
});
