import { noop } from 'es-toolkit';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';
import type { KeyValueStorage } from '..';
import type { Push } from '../push';

const ASKED_KEY = 'device/askedToNotify';

/** The phone's permission, with no vendor behind it: there is no token, and no push arrives. */
export function createPush(storage: KeyValueStorage): Push {
  async function readPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android says "denied" before it has been asked.
    return (await storage.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
  }

  return {
    readPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(ASKED_KEY, 'true');
      return readPermission();
    },
    getToken: async () => null,
    onMessage: () => noop,
  };
}
