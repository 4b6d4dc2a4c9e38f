import { intersection, without } from 'es-toolkit';
import { hasAnotherMethod, HOUR, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { requireLogin } from './logins';
import { methodsOf, syncAccount } from './syncAccount';

export const removeSignInMethod = defineAction('removeSignInMethod', {
  limit: { max: 30, per: HOUR },
  async run(server, { provider }, { uid }) {
    const { auth, db } = server;
    const login = await requireLogin(server, uid);
    const account = db.users().doc(uid);

    // Logins have no transactions, so the account decides between two removals at once.
    await db.transaction(async tx => {
      const listed = (await tx.get(account)).data()?.authMethods ?? [];
      const working = intersection(listed, methodsOf(login, true));
      if (!hasAnotherMethod(working, provider)) {
        throw new Refusal('lastMethod');
      }
      tx.update(account, { authMethods: without(working, provider) });
    });
    try {
      await auth.updateUser(uid, { providersToUnlink: [`${provider}.com`] });
    } catch (error) {
      await syncAccount(server, login, {});
      throw error;
    }
  },
});
