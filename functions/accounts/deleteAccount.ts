import { MINUTE, Refusal } from '../../domain';
import { defineAction, type Chore } from '../core/feature';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { fates } from './fates';
import { findLogin, isRecent } from './logins';

/** By then, whatever was under way at the deletion has made its last write. */
const SECOND_PASS_AFTER = 2 * MINUTE;

/** Safe to run again from any point. */
async function erase(server: Server, uid: string) {
  const login = await findLogin(server, { uid });
  // A login that still worked would open a new account as soon as the old one had gone.
  if (login) {
    await server.auth.updateUser(uid, { disabled: true });
  }
  for (const fate of Object.values(fates)) {
    if (typeof fate === 'function') {
      await fate(server, uid);
    }
  }
  if (login) {
    await server.auth.deleteUser(uid);
  }
}

export const deleteAccount = defineAction('deleteAccount', {
  async run(server, _input, { uid, provedAt }) {
    const { db, now } = server;
    if (!isRecent(server, provedAt)) {
      throw new Refusal('signInTooOld');
    }
    await db.firestore
      .batch()
      .update(db.users().doc(uid), { validAfter: Number.MAX_SAFE_INTEGER })
      .set(db.deletedAccounts().doc(uid), { deletedAt: now() })
      .commit();
    // They are out and cannot ask again, so from here a failure is the sweep's to put right.
    await attemptEach([uid], id => erase(server, id));
  },
});

export const finishDeletions: Chore = async server => {
  const due = await server.db
    .deletedAccounts()
    .where('deletedAt', '<=', server.now() - SECOND_PASS_AFTER)
    .get();
  await attemptEach(due.docs, async ({ id, ref }) => {
    await erase(server, id);
    await ref.delete();
  });
};
