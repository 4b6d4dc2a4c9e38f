import { onTokenChange } from '../api/network';
import { saveDeviceToken } from '../api/notifications';
import { presentSignIn } from '../api/signIn';
import type { Services } from '../services';

/** Stores this phone's push token, and again when it or the sign-in changes. Returns how to stop. */
export function keepToken({ backend, device, push }: Services, userId: string) {
  let stored: string | undefined;

  async function store() {
    const [token, signIn, { id, platform }] = await Promise.all([
      push.getToken(),
      presentSignIn(backend),
      device.describe(),
    ]);
    const present = `${signIn}/${token}`;
    if (
      token &&
      backend.auth.currentUser?.uid === userId &&
      present !== stored
    ) {
      await saveDeviceToken(backend, { id, userId, token, platform });
      stored = present;
    }
  }

  // Firebase says this at once, when a sign-in is renewed, and every hour besides.
  return onTokenChange(backend, () => store().catch(console.warn));
}
