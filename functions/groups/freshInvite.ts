import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { drawInviteCode, INVITE_LIFETIME, type Group } from '../../domain';
import type { Server } from '../core/server';

export const groupsWithCode = ({ db }: Server, code: string) =>
  db.groups().where('inviteCode', '==', code).limit(1);

/** A code that no group has. It lives only on its group, so writing it there ends the old one. */
export async function freshInvite(
  server: Server,
  tx: Transaction,
): Promise<Pick<Group, 'inviteCode' | 'inviteExpires'>> {
  const inviteCode = drawInviteCode(randomInt);
  const holders = await tx.get(groupsWithCode(server, inviteCode));
  return holders.empty
    ? { inviteCode, inviteExpires: server.now() + INVITE_LIFETIME }
    : freshInvite(server, tx);
}
