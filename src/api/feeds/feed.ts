import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';
import type { Collection } from '../../../domain';
import type { Problem } from '../problems';

interface FeedOptions {
  /** Keep a copy on the phone, to draw at once and when offline. Of a paged list, the first page. */
  keep?: boolean;
}

/** A record's field that holds ids. */
export type IdsIn = { path: string; id: string; field: string };

interface ListOptions<Field extends string = string> extends FeedOptions {
  where?: [Field, WhereFilterOp, unknown][];
  /** Only records in which this field, one that Firestore stamped, is later than this time. */
  stampedAfter?: [Field, number];
  orderBy?: [Field, OrderByDirection];
  /** How many to read at first, and at each `loadMore`. */
  pageSize?: number;
  /** Read every collection of this name, whatever its parent. */
  everywhere?: boolean;
  /** Leave out this phone's writes until the server has taken them. */
  confirmedOnly?: boolean;
  /** Where the ids that have left this list are. Given that, a kept list reads only records whose `updatedAt` is after its copy's. */
  gone?: IdsIn;
}

/** A description of something to listen to. Equal descriptions share one listener. */
export interface Feed<Data = unknown> extends ListOptions {
  path: string;
  /** Set when the feed is of one record. */
  id?: string;
  /** Never set: it carries the data's type. */
  data?: Data;
}

export interface FeedObserver {
  deliver(data: unknown, hasMore: boolean): void;
  fail(problem: Problem): void;
}

export interface FeedListener {
  stop(): void;
  loadMore?(): void;
}

/** One record, or null when there is none. */
export const recordFeed = <Item>(
  { path }: Collection<Item>,
  id: string,
  options?: FeedOptions,
): Feed<Item | null> => ({ path, id, ...options });

export const listFeed = <Item>(
  { path }: Collection<Item>,
  options?: ListOptions<keyof Item & string>,
): Feed<Item[]> => ({ path, ...options });

export const keyOf = (feed: Feed) => JSON.stringify(feed);

export const feedFrom = (key: string): Feed => JSON.parse(key);

export const isOfGroup = ({ path, id }: Feed, groupId: string) =>
  `${path}/${id}/`.startsWith(`groups/${groupId}/`);
