import { delay } from 'es-toolkit';
import { HOUR, SECOND } from '../../domain';
import { defineAction } from '../core/feature';

export const signOutOtherDevices = defineAction('signOutOtherDevices', {
  limit: { max: 10, per: HOUR },
  async run({ auth, db, now }, { deviceId }, { uid, provedAt }) {
    // Made first: without it, the cut-off would shut this phone out too.
    const customToken = await auth.createCustomToken(uid, { provedAt });
    // Sign-ins are timed in whole seconds. The cut-off must fall after every earlier one, and not after the next.
    const validAfter = Math.floor(now() / SECOND) + 1;
    await delay(SECOND);

    await auth.revokeRefreshTokens(uid);
    await db.transaction(async tx => {
      const account = await tx.get(db.users().doc(uid));
      const devices = await tx.get(db.devices(uid));
      const pushTokens = await tx.get(db.deviceTokens(uid));
      tx.update(account.ref, {
        validAfter: Math.max(validAfter, account.data()?.validAfter ?? 0),
      });
      [...devices.docs, ...pushTokens.docs]
        .filter(({ id }) => id !== deviceId)
        .forEach(({ ref }) => tx.delete(ref));
    });
    return { customToken };
  },
});
