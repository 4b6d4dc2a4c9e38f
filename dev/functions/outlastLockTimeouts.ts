import { retry } from 'es-toolkit';
import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const isLockTimeout = (error: unknown) =>
  /Transaction (is invalid or closed|lock timeout)/.test(String(error));

/**
 * The emulator breaks a deadlock by timing a lock out. If a query was waiting for it, the SDK sends the
 * query again and is told that the transaction is closed, which it does not retry as it would
 * Firestore's own ABORTED. Nothing was committed, so this runs the transaction again.
 */
export function outlastLockTimeouts(firebase: App) {
  const firestore = getFirestore(firebase);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (work, options) =>
    retry(() => runTransaction(work, options), {
      retries: 5,
      // Rivals that began again together would meet again.
      delay: () => Math.random() * 250,
      shouldRetry: isLockTimeout,
    });
  return firebase;
}
