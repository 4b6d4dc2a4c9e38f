import type { Backend } from '../../services';
import type { Feed, FeedObserver } from './feed';
import { listenToList } from './listenToList';
import { listenToRecord } from './listenToRecord';

export * from './feed';

export const listenTo = (
  { db }: Backend,
  feed: Feed,
  observer: FeedObserver,
) =>
  feed.id === undefined
    ? listenToList(db, feed, observer)
    : listenToRecord(db, feed.path, feed.id, observer);
