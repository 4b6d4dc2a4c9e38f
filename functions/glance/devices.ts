import { DAY, HOUR } from '../../domain';
import { defineAction } from '../core/feature';
import { hashOf } from '../core/secrets';
import { deleteIfUnchanged } from '../notifications/deleteIfUnchanged';
import { forgetToken } from '../notifications/liveTokens';
import { newGlanceToken } from './tokens';

export const registerDevice = defineAction('registerDevice', {
  limit: { max: 100, per: DAY },
  run: (
    { db, now },
    { deviceId, model, platform, glanceToken: held },
    { uid, signedInAt },
  ) =>
    db.transaction(async tx => {
      const ref = db.devices(uid).doc(deviceId);
      const known = (await tx.get(ref)).data();
      // A token never passes from one sign-in to the next, or a revoked one would come back to life.
      const glanceToken =
        held &&
        known?.glanceTokenHash === hashOf(held) &&
        known.signedInAt === signedInAt
          ? held
          : newGlanceToken(uid, deviceId);
      const glanceTokenHash = hashOf(glanceToken);
      tx.set(
        ref,
        { model, platform, signedInAt, lastSeenAt: now(), glanceTokenHash },
        { merge: true },
      );
      return { glanceToken, glanceTokenHash };
    }),
});

export const forgetDevice = defineAction('forgetDevice', {
  async run(server, { deviceId }, { uid }) {
    await forgetToken(server, uid, deviceId);
    await server.db.devices(uid).doc(deviceId).delete();
  },
});

/** For a phone that signed out offline, and so has no sign-in left to ask with. */
export const handBackToken = defineAction('handBackToken', {
  audience: 'anyone',
  limit: { max: 200, per: HOUR },
  async run(server, { glanceTokenHash }) {
    const holders = await server.db
      .all('devices')
      .where('glanceTokenHash', '==', glanceTokenHash)
      .get();
    const [device] = holders.docs;
    const uid = device?.ref.parent.parent?.id;
    if (device && uid) {
      // They may be signing in again by now, and what that stores must stay.
      await forgetToken(server, uid, device.id, device.data().signedInAt);
      await deleteIfUnchanged(device);
    }
  },
});
