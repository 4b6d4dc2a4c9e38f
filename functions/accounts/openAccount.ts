import { Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { findLogin } from './findLogin';
import { syncAccount } from './syncAccount';

export const openAccount = defineAction('openAccount', {
  audience: 'newcomer',
  async run(server, input, { uid }) {
    // A token outlives its login by up to an hour, and must not bring a deleted account back.
    const login = await findLogin(server, { uid });
    if (!login || login.disabled) {
      throw new Refusal('signedOut');
    }
    const [{ displayName, photoUrl }, preferences] = await Promise.all([
      syncAccount(server, login, input),
      server.db.preferences().doc(uid).get(),
    ]);
    return { displayName, photoUrl, isOnboarded: preferences.exists };
  },
});
