import { omit } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Group } from '../../domain';
import { postNews } from '../chat/postNews';
import type { Server } from '../core/server';
import { closeFinishedVotes } from '../votes/closeFinishedVotes';
import { changeGroup } from './changeGroup';
import { clearContents, dissolve } from './dissolve';
import { newMember } from './faces';
import { followMembership } from './followMembership';
import { findGroupAs } from './readGroupAs';

type Changes = Partial<Pick<Group, 'ownerId' | 'inviteCode' | 'inviteExpires'>>;

async function writeMembers(
  server: Server,
  tx: Transaction,
  group: Group,
  changes: Changes & Pick<Group, 'memberIds' | 'members'>,
) {
  await followMembership(server, tx, group, changes.memberIds);
  changeGroup(server, tx, group.id, changes);
}

export async function addMember(
  server: Server,
  tx: Transaction,
  group: Group,
  uid: string,
) {
  await writeMembers(server, tx, group, {
    memberIds: [...group.memberIds, uid],
    members: { ...group.members, [uid]: await newMember(server, tx, uid) },
  });
  postNews(server, tx, group.id, uid, { type: 'joined' });
}

/**
 * The one way out of a group, safe to repeat. `alsoChange` says what else changes (a new owner, a new code)
 * or refuses; it may read but not write. The last member takes the group with them.
 */
export async function dropMember(
  server: Server,
  groupId: string,
  uid: string,
  alsoChange: (tx: Transaction, group: Group) => Promise<Changes>,
) {
  const isDissolved = await server.db.transaction(async tx => {
    const group = await findGroupAs(server, groupId, uid, tx);
    if (group?.memberIds.length === 1) {
      await dissolve(server, tx, group);
      return true;
    }
    if (group) {
      await writeMembers(server, tx, group, {
        ...(await alsoChange(tx, group)),
        memberIds: group.memberIds.filter(id => id !== uid),
        members: omit(group.members, [uid]),
      });
    }
    return false;
  });

  if (isDissolved) {
    await clearContents(server, groupId);
  } else {
    await closeFinishedVotes(server, groupId);
  }
}
