import { onAuthStateChanged, onIdTokenChanged } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Backend } from '../services';

export const disconnect = ({ db }: Backend) => disableNetwork(db);

/** Opens fresh streams at once: one that died in the background says nothing, and Firestore's own retry can wait a minute. */
export const reconnect = ({ db }: Backend) =>
  Promise.all([disableNetwork(db), enableNetwork(db)]);

export const onSignInChange = (
  { auth }: Backend,
  listener: (userId: string | null) => void,
) => onAuthStateChanged(auth, user => listener(user?.uid ?? null));

export const onTokenChange = ({ auth }: Backend, listener: () => void) =>
  onIdTokenChanged(auth, listener);
