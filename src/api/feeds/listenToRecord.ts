import { doc, onSnapshot, type Firestore } from 'firebase/firestore';
import { recordFrom } from '../../../domain';
import { problemFrom } from '../problems';
import type { FeedListener, FeedObserver } from './feed';

export function listenToRecord(
  db: Firestore,
  path: string,
  id: string,
  observer: FeedObserver,
): FeedListener {
  // Firestore's cache may hold only part of the truth, and must not replace the phone's own copy.
  let hasHeardServer = false;
  const stop = onSnapshot(
    doc(db, path, id),
    { includeMetadataChanges: true },
    snapshot => {
      hasHeardServer ||= !snapshot.metadata.fromCache;
      const fields = snapshot.data({ serverTimestamps: 'estimate' });
      if (hasHeardServer) {
        observer.deliver(fields ? recordFrom(id, fields) : null, false);
      }
    },
    error => observer.fail(problemFrom(error)),
  );
  return { stop };
}
