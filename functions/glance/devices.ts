import { DAY } from '../../domain';
import { defineAction } from '../core/feature';
import { hashOf } from '../core/secrets';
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
      tx.set(
        ref,
        {
          model,
          platform,
          signedInAt,
          lastSeenAt: now(),
          glanceTokenHash: hashOf(glanceToken),
        },
        { merge: true },
      );
      return { glanceToken };
    }),
});

export const forgetDevice = defineAction('forgetDevice', {
  async run(server, { deviceId }, { uid }) {
    await forgetToken(server, uid, deviceId);
    await server.db.devices(uid).doc(deviceId).delete();
  },
});
