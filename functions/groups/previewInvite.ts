import { hasInviteExpired, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { findByCode } from './findByCode';

export const previewInvite = defineAction('previewInvite', {
  async run(server, { code }, caller) {
    const group = await findByCode(server, code, caller);
    const isMember = group.memberIds.includes(caller.uid);
    if (!isMember && hasInviteExpired(group, server.now())) {
      throw new Refusal('inviteNotValid');
    }
    const { id, name, type, memberIds } = group;
    return { id, name, type, memberCount: memberIds.length, isMember };
  },
});
