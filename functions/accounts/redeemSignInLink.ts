import { HOUR, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { hashOf } from '../core/secrets';
import type { Server } from '../core/server';
import { findLogin } from './logins';
import { syncAccount } from './syncAccount';

/** Returns whom the link is for, and spends it only if that is whom the phone expects. */
function spendLink({ db, now }: Server, token: string, expected?: string) {
  const stored = db.signInLinks().doc(hashOf(token));
  return db.transaction(async tx => {
    const link = (await tx.get(stored)).data();
    if (!link || link.purgeAt <= now()) {
      throw new Refusal('linkNotValid');
    }
    if (link.email === expected) {
      tx.delete(stored);
    }
    return link.email;
  });
}

async function loginFor(server: Server, email: string) {
  const login =
    (await findLogin(server, { email })) ??
    (await server.auth.createUser({ email, emailVerified: true }));
  if (login.disabled) {
    throw new Refusal('notAllowed');
  }
  // Whoever claimed the address without proving it would keep their own way into the account.
  if (!login.emailVerified) {
    throw new Refusal('otherMethod');
  }
  return login;
}

export const redeemSignInLink = defineAction('redeemSignInLink', {
  audience: 'anyone',
  limit: { max: 200, per: HOUR },
  async run(server, { token, email: expected }) {
    const email = await spendLink(server, token, expected);
    if (email !== expected) {
      return { email };
    }
    const login = await loginFor(server, email);
    await syncAccount(server, login, { hasUsedEmail: true });
    return {
      email,
      customToken: await server.auth.createCustomToken(login.uid),
    };
  },
});
