import { compact, maxBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isStillSignedIn, type DeviceToken } from '../../domain';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';

type StoredToken = QueryDocumentSnapshot<DeviceToken>;

/** One that its phone has written again since it was read is left alone. */
export const dropToken = ({ ref, updateTime }: StoredToken) =>
  ref.delete({ lastUpdateTime: updateTime });

/** A phone that signed out offline leaves its token behind, so a token serves only whoever stored it last. */
async function keepLatestClaim({ db }: Server, { token }: DeviceToken) {
  const claims = await db.all('deviceTokens').where('token', '==', token).get();
  const latest = maxBy(claims.docs, claim => claim.data().updatedAt);
  await attemptEach(
    claims.docs.filter(claim => claim !== latest),
    dropToken,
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
  const signedIn = docs.filter(stored => isStillSignedIn(stored.data(), user));
  await attemptEach(
    docs.filter(stored => !signedIn.includes(stored)),
    dropToken,
  );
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
    await stored.ref.delete();
  }
}
