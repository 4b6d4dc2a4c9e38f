import { defineAction } from '../core/feature';
import { isRecent, requireLogin } from './logins';

/** Changes nothing: a phone asks it to learn whether it is still let in. */
export const checkSignIn = defineAction('checkSignIn', {
  async run(server, _input, { uid, provedAt }) {
    await requireLogin(server, uid);
    return { isRecent: isRecent(server, provedAt) };
  },
});
