import { HOUR, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { findLogin, requireLogin } from './logins';
import { spendLink } from './spendLink';
import { syncAccount } from './syncAccount';

export const confirmEmail = defineAction('confirmEmail', {
  limit: { max: 30, per: HOUR },
  async run(server, { token, email: expected }, { uid, user }) {
    const email = await spendLink(server, token, expected);
    if (email !== expected) {
      return { email };
    }
    await requireLogin(server, uid);
    const holder = await findLogin(server, { email });
    if (holder && holder.uid !== uid) {
      throw new Refusal('identityTaken');
    }
    // Otherwise a borrowed phone could swap the owner's address for another.
    if (!holder && user.authMethods.includes('email')) {
      throw new Refusal('notThisAccount');
    }
    const login = await server.auth.updateUser(uid, {
      ...(!holder && { email }),
      emailVerified: true,
    });
    await syncAccount(server, login, { hasUsedEmail: true });
    return { email, customToken: await server.auth.createCustomToken(uid) };
  },
});
