import { doc, type Firestore, onSnapshot } from 'firebase/firestore';
import { recordFrom } from '../../../domain';
import { problemFor, problemFrom } from '../problems';
import type { FeedListener, FeedObserver } from './feed';

export function listenToRecord(
  db: Firestore,
  path: string,
  id: string,
  observer: FeedObserver,
): FeedListener {
  let hasHeardServer = false;
  const stop = onSnapshot(
    doc(db, path, id),
    { includeMetadataChanges: true },
    snapshot => {
      hasHeardServer ||= !snapshot.metadata.fromCache;
      const fields = snapshot.data({ serverTimestamps: 'estimate' });
      if (hasHeardServer) {
        observer.deliver(fields ? recordFrom(id, fields) : null, false);
      } else if (!fields) {
        // Firestore answers from an empty cache only once it has given up on the server.
        observer.fail(problemFor('unreachable'));
      }
    },
    error => observer.fail(problemFrom(error)),
  );
  return { stop };
}
