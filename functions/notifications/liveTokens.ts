import { compact, maxBy, partition } from 'es-toolkit';
import { isStillSignedIn, type DeviceToken } from '../../domain';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { deleteIfUnchanged } from './deleteIfUnchanged';

/** A phone that signed out offline leaves its token behind, so a token serves only whoever stored it last. */
async function keepLatestClaim({ db }: Server, { token }: DeviceToken) {
  const claims = await db.all('deviceTokens').where('token', '==', token).get();
  const latest = maxBy(claims.docs, claim => claim.data().updatedAt);
  await attemptEach(
    claims.docs.filter(claim => claim !== latest),
    deleteIfUnchanged,
  );
  return latest?.ref.path;
}

/** The tokens of the phones on which this person is signed in. The rest are dropped. */
export async function liveTokensOf(server: Server, userId: string) {
  const { db } = server;
  const { docs } = await db.deviceTokens(userId).get();
  const user = docs.length > 0 && (await db.users().doc(userId).get()).data();
  if (!user) {
    return [];
  }
  const [signedIn, cutOff] = partition(docs, stored =>
    isStillSignedIn(stored.data(), user),
  );
  await attemptEach(cutOff, deleteIfUnchanged);
  return compact(
    await Promise.all(
      signedIn.map(
        async stored =>
          (await keepLatestClaim(server, stored.data())) === stored.ref.path &&
          stored,
      ),
    ),
  );
}

/** At sign-out. Earlier accounts' claims go too, or the latest of them would serve again. */
export async function forgetToken(
  server: Server,
  userId: string,
  deviceId: string,
  upToSignIn = Infinity,
) {
  const stored = await server.db.deviceTokens(userId).doc(deviceId).get();
  const token = stored.data();
  if (token && token.signedInAt <= upToSignIn) {
    await keepLatestClaim(server, token);
    await deleteIfUnchanged(stored);
  }
}
