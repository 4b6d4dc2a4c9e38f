import type { Backend } from '../../services';
import type { Feed, FeedObserver } from './feed';
import { listenToChanges, type Stamped } from './listenToChanges';
import { listenToList } from './listenToList';
import { listenToRecord } from './listenToRecord';

export * from './feed';

export function listenTo(
  { db }: Backend,
  feed: Feed,
  observer: FeedObserver,
  copy: unknown = [],
) {
  if (feed.id !== undefined) {
    return listenToRecord(db, feed.path, feed.id, observer);
  }
  return feed.gone
    ? listenToChanges(db, feed, feed.gone, copy as Stamped[], observer)
    : listenToList(db, feed, observer);
}
