import { defineAction } from '../core/feature';
import { requireLogin } from './logins';
import { syncAccount } from './syncAccount';

export const openAccount = defineAction('openAccount', {
  audience: 'newcomer',
  async run(server, input, { uid }) {
    const login = await requireLogin(server, uid);
    const [{ displayName, photoUrl }, preferences] = await Promise.all([
      syncAccount(server, login, input),
      server.db.preferences().doc(uid).get(),
    ]);
    return { displayName, photoUrl, isOnboarded: preferences.exists };
  },
});
