import { persistStore, type Persistor } from 'redux-persist';
import { disconnect, onTokenChange, reconnect } from '../api/network';
import type { Services } from '../services';
import { createStore } from './createStore';
import { startCourier } from './outbox/courier';
import { parts } from './parts';
import { act } from './server/serverApi';
import { connectionChanged } from './session';
import { storageKey } from './statePart';

/**
 * The running state of one person on this phone, or of nobody: their store, listeners and outbox.
 * Each sign-in gets a new one, so nothing passes from one account to the next.
 */
export async function openSession(services: Services, userId: string | null) {
  const { backend, connection, storage } = services;
  const { store, feeds, watchdog } = createStore(services, userId);
  const persistor = await new Promise<Persistor>(resolve => {
    const opening: Persistor = persistStore(store, null, () =>
      resolve(opening),
    );
  });

  function catchUp() {
    if (store.getState().session.isOnline) {
      reconnect(backend);
      feeds.retryFailed();
      if (userId) {
        store.dispatch(act('readClock', {}));
      }
    }
  }

  let wasOnline: boolean | undefined;
  const stops = [
    connection.subscribe(isOnline => {
      if (isOnline === wasOnline) {
        return;
      }
      wasOnline = isOnline;
      store.dispatch(connectionChanged(isOnline));
      if (isOnline) {
        catchUp();
      } else {
        disconnect(backend);
      }
    }),
    onTokenChange(backend, feeds.retryFailed),
    startCourier(store, backend, watchdog),
    watchdog.stop,
    feeds.close,
  ];

  return {
    userId,
    store,
    catchUp,
    save: () => persistor.flush(),

    async close() {
      stops.forEach(stop => stop());
      // Paused first, or a late reply would be written after a sign-out has wiped the account.
      persistor.pause();
      await persistor.flush();
    },

    /** Removes everything that the phone stored for this account. */
    wipe: () =>
      Promise.all(
        Object.entries(parts).map(
          ([name, { keep }]) =>
            keep?.per === 'account' &&
            storage.removeItem(storageKey(name, keep, userId)),
        ),
      ),
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
