import assert from 'node:assert';
import { createDevice, createSurfaces } from '../../../dev/standIns/surfaces';
import { createTray } from '../../../dev/standIns/tray';
import {
  eventually,
  headlessPhone,
  type TestPerson,
} from '../../../dev/testing';
import type { PushMessage } from '../../../domain';
import type { Push } from '../../services/push';
import { openSession } from '../../store/openSession';
import { tendNotifications } from '../tendNotifications';

/** A phone with no screen and no push vendor, once its listeners have all answered. */
export async function listeningPhone(
  person: TestPerson,
  isLookingAt = (_link: string) => false,
) {
  const { services, controls } = headlessPhone(await person.backend());
  const surfaces = createSurfaces(services.storage);
  const tray = createTray(controls, surfaces);
  const listeners = new Set<(message: PushMessage) => void>();
  const push: Push = {
    readPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getToken: async () => null,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const session = await openSession(services, person.uid);
  const { store } = session;
  const device = createDevice(services.storage);
  const stop = tendNotifications(
    store,
    { ...services, device, push, surfaces, tray },
    person.uid,
    isLookingAt,
  );
  await eventually(() =>
    assert(
      Object.keys(store.getState().liveFeeds).some(key =>
        key.includes('news.type'),
      ),
    ),
  );

  return {
    store,
    surfaces,
    tray,
    receive: (message: PushMessage) =>
      listeners.forEach(listener => listener(message)),
    async close() {
      stop();
      await tray.clear();
      await session.close();
    },
  };
}
