import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Backend } from '..';
import { keychainPersistence } from './keychain';

export function connectBackend(project: FirebaseOptions): Backend {
  const app = initializeApp(project);
  return {
    auth: initializeAuth(app, { persistence: keychainPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
