import { sortBy, unionBy } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import { MINUTE } from '../../../domain';
import type { Problem } from '../problems';
import type { Feed, FeedListener, FeedObserver, IdsIn } from './feed';
import { listenToList } from './listenToList';
import { listenToRecord } from './listenToRecord';

/** A stamp is when its write arrived, so a slow write can land behind a later one. */
const OVERLAP = MINUTE;

export type Stamped = { id: string; updatedAt?: number };

/** A whole live list for the price of what has changed since the phone's copy. With no stamped copy it reads everything. */
export function listenToChanges(
  db: Firestore,
  feed: Feed,
  gone: IdsIn,
  copy: Stamped[],
  observer: FeedObserver,
): FeedListener {
  const copiedAt = Math.max(0, ...copy.map(({ updatedAt = 0 }) => updatedAt));
  if (copiedAt === 0) {
    return listenToList(db, feed, observer);
  }

  let known: Stamped[] | undefined;
  let goneIds: string[] | undefined;
  const stop = () => listeners.forEach(listener => listener.stop());

  function deliver() {
    if (known && goneIds) {
      const listed = known.filter(({ id }) => !goneIds?.includes(id));
      observer.deliver(sortBy(listed, ['id']), false);
    }
  }

  function fail(problem: Problem) {
    stop();
    observer.fail(problem);
  }

  const listeners = [
    listenToList(
      db,
      { ...feed, stampedAfter: ['updatedAt', copiedAt - OVERLAP] },
      {
        deliver(changed: Stamped[]) {
          known = unionBy(changed, known ?? copy, ({ id }) => id);
          deliver();
        },
        fail,
      },
    ),
    listenToRecord(db, gone.path, gone.id, {
      deliver(record: Record<string, string[]> | null) {
        goneIds = record?.[gone.field] ?? [];
        deliver();
      },
      fail,
    }),
  ];
  return { stop };
}
