import { isEqual } from 'es-toolkit';
import type { UserRecord } from 'firebase-admin/auth';
import { authMethods, suggestedName, type User } from '../../domain';
import type { Server } from '../core/server';

interface News {
  displayName?: string;
  /** Firebase records no provider for a custom token, so only the account remembers a sign-in by email. */
  hasUsedEmail?: boolean;
}

export const methodsOf = ({ providerData }: UserRecord, hasEmail = false) =>
  authMethods.filter(method =>
    method === 'email'
      ? hasEmail
      : providerData.some(({ providerId }) => providerId === `${method}.com`),
  );

/** Creates the login's account, or brings its sign-in methods and photo up to date. The name stays its owner's. */
export function syncAccount(
  { db, now }: Server,
  login: UserRecord,
  { displayName, hasUsedEmail }: News,
) {
  const account = db.users().doc(login.uid);
  // A provider's own entry is renewed at each sign-in, and no phone can write to it.
  const photoUrl = login.providerData
    .map(({ photoURL }) => photoURL)
    .find(url => url?.startsWith('https://'));

  return db.transaction(async tx => {
    const stored = (await tx.get(account)).data();
    const user: User = {
      id: login.uid,
      displayName: suggestedName([displayName, login.displayName]),
      premiumUntil: null,
      validAfter: 0,
      createdAt: now(),
      ...stored,
      photoUrl: photoUrl ?? stored?.photoUrl ?? null,
      authMethods: methodsOf(
        login,
        hasUsedEmail || stored?.authMethods.includes('email'),
      ),
    };
    if (!isEqual(user, stored)) {
      tx.set(account, user);
    }
    return user;
  });
}
