import { z } from 'zod';
import { GLANCE_TOKEN_LIFETIME, idSchema, isStillSignedIn } from '../../domain';
import { hashOf, newSecret } from '../core/secrets';
import type { Server } from '../core/server';

const partsSchema = z.tuple([idSchema, idSchema, idSchema]);

/** It names its device's record, which holds its hash, so it dies with that record. */
export const newGlanceToken = (uid: string, deviceId: string) =>
  [uid, deviceId, newSecret()].join('.');

/** Whose token this is, while it is good. */
export async function holderOf({ db, now }: Server, token: string) {
  const { data } = partsSchema.safeParse(token.split('.'));
  if (!data) {
    return undefined;
  }
  const [uid, deviceId] = data;
  const [user, device] = await Promise.all([
    db
      .users()
      .doc(uid)
      .get()
      .then(stored => stored.data()),
    db
      .devices(uid)
      .doc(deviceId)
      .get()
      .then(stored => stored.data()),
  ]);
  const isGood =
    user &&
    device?.glanceTokenHash === hashOf(token) &&
    isStillSignedIn(device, user) &&
    now() < device.lastSeenAt + GLANCE_TOKEN_LIFETIME;
  return isGood ? uid : undefined;
}
