import { noop } from 'es-toolkit';
import { SECOND, type PushMessage } from '../../domain';
import type { KeyValueStorage } from '../../src/services';
import type { Push } from '../../src/services/push';
import type { ThisDevice } from '../../src/services/surfaces';
import { pushesUrl } from '../addresses';
import type { Controls } from './controls';

/** The vendor's half: a token for the phone, and the pushes that the stack's relay holds for it. */
export function createPushVendor(
  device: ThisDevice,
): Pick<Push, 'getToken' | 'onMessage'> {
  const readToken = async () => `push-${(await device.describe()).id}`;
  async function collect(): Promise<PushMessage[]> {
    return (await fetch(pushesUrl(await readToken()))).json();
  }
  return {
    async getToken() {
      const token = await readToken();
      console.info(`This phone’s push token is ${token}`);
      return token;
    },
    onMessage(listener) {
      const timer = setInterval(
        () =>
          collect().then(
            messages => messages.forEach(message => listener(message)),
            noop,
          ),
        SECOND,
      );
      return () => clearInterval(timer);
    },
  };
}

/** The phone's half. It grants when asked, unless its switch says otherwise. */
export function createPushPermission(
  controls: Controls,
  storage: KeyValueStorage,
): Pick<Push, 'readPermission' | 'requestPermission'> {
  async function readPermission() {
    if (controls.isOn('notificationsDenied')) {
      return 'denied';
    }
    return (await storage.getItem('askedToNotify')) ? 'granted' : 'unasked';
  }
  return {
    readPermission,
    async requestPermission() {
      await storage.setItem('askedToNotify', 'true');
      return readPermission();
    },
  };
}
