import { uniqBy } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { recordFrom } from '../../../domain';
import { problemFrom } from '../problems';
import type { Feed, FeedListener, FeedObserver } from './feed';

type Item = { id: string };

interface Page {
  start: QueryConstraint[];
  items: Item[];
  /** Where the next page would begin. Set only while this page is full. */
  end?: DocumentSnapshot;
  stop?(): void;
}

function queryFor(db: Firestore, feed: Feed): Query {
  const source = collection(db, feed.path);
  return query(
    feed.everywhere ? collectionGroup(db, source.id) : source,
    ...(feed.where ?? []).map(clause => where(...clause)),
    ...(feed.stampedAfter
      ? [
          where(
            feed.stampedAfter[0],
            '>',
            Timestamp.fromMillis(feed.stampedAfter[1]),
          ),
        ]
      : []),
    ...(feed.orderBy ? [orderBy(...feed.orderBy)] : []),
  );
}

/** A live list that grows a page at a time, so that opening it costs the same however long its history. */
export function listenToList(
  db: Firestore,
  feed: Feed,
  observer: FeedObserver,
): FeedListener {
  const whole = queryFor(db, feed);
  const onePage = feed.pageSize ? [limit(feed.pageSize)] : [];
  const pages: Page[] = [];
  let hasDelivered = false;
  let isMoreWanted = false;

  function listen(page: Page, end: QueryConstraint[]) {
    const items = new Map<string, Item>();
    let hasHeardServer = false;
    page.stop?.();
    page.stop = onSnapshot(
      query(whole, ...page.start, ...end),
      { includeMetadataChanges: true },
      snapshot => {
        for (const { doc, type } of snapshot.docChanges({
          includeMetadataChanges: true,
        })) {
          if (type === 'removed') {
            items.delete(doc.id);
          } else if (!(feed.confirmedOnly && doc.metadata.hasPendingWrites)) {
            items.set(
              doc.id,
              recordFrom(doc.id, doc.data({ serverTimestamps: 'estimate' })),
            );
          }
        }
        hasHeardServer ||= !snapshot.metadata.fromCache;
        if (hasHeardServer) {
          page.items = snapshot.docs.flatMap(doc => items.get(doc.id) ?? []);
          page.end =
            snapshot.size === feed.pageSize
              ? snapshot.docs.findLast(doc => !doc.metadata.hasPendingWrites)
              : undefined;
          // A record that moves between pages is in both until each has heard.
          const all =
            pages.length > 1
              ? uniqBy(
                  pages.flatMap(each => each.items),
                  item => item.id,
                )
              : page.items;
          hasDelivered = true;
          observer.deliver(all, pages.at(-1)?.end !== undefined);
          if (isMoreWanted) {
            loadMore();
          }
        }
      },
      error => observer.fail(problemFrom(error)),
    );
  }

  function addPage(start: QueryConstraint[]) {
    const page = { start, items: [] };
    pages.push(page);
    listen(page, onePage);
  }

  function loadMore() {
    // Someone can reach the end of the phone's copy before the server has answered.
    isMoreWanted = !hasDelivered;
    const last = pages.at(-1);
    if (last?.end) {
      // The page now ends at a record rather than a count, so new arrivals push nothing out of it.
      listen(last, [endAt(last.end)]);
      addPage([startAfter(last.end)]);
    }
  }

  addPage([]);
  return { loadMore, stop: () => pages.forEach(page => page.stop?.()) };
}
