import { HOUR, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import type { Server } from '../core/server';
import { findLogin } from './logins';
import { spendLink } from './spendLink';
import { syncAccount } from './syncAccount';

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
