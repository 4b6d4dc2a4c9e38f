import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { MINUTE, Refusal } from '../../domain';
import type { Server } from '../core/server';

const RECENT = 5 * MINUTE;

export const isRecent = ({ now }: Server, provedAt: number) =>
  now() - provedAt <= RECENT;

/** A login is Firebase Authentication's record of a person; their account is our own document. */
export async function findLogin(
  { auth }: Server,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

/** A token outlives its login by up to an hour, and must not bring a deleted account back. */
export async function requireLogin(server: Server, uid: string) {
  const login = await findLogin(server, { uid });
  if (!login || login.disabled) {
    throw new Refusal('signedOut');
  }
  return login;
}
