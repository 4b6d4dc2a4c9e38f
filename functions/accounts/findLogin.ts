import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { Server } from '../core/server';

/** A login is Firebase Authentication's record of a person; their account is our own document. */
export async function findLogin(
  { auth }: Server,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}
