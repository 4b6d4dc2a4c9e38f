import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithCustomToken,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Backend } from '../src/services';
import { HOST, origins, ports, type ServerAddress } from './addresses';

/** The client SDK as one phone holds it. Phones with different names share nothing. */
export function emulatedBackend(
  phoneName: string,
  { projectId, functionsUrl }: ServerAddress,
  persistence: Persistence,
  firestorePort = ports.firestore,
): Backend {
  const app = initializeApp({ projectId, apiKey: 'emulated' }, phoneName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, origins.auth, { disableWarnings: true });
  const db = getFirestore(app);
  connectFirestoreEmulator(db, HOST, firestorePort);
  return { auth, db, functions: getFunctions(app, functionsUrl) };
}

/** The Auth emulator takes plain JSON for a custom token. */
export const signInAs = ({ auth }: Backend, uid: string) =>
  signInWithCustomToken(auth, JSON.stringify({ uid }));
