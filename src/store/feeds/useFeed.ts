import { useEffect, useMemo } from 'react';
import { keyOf, type Feed } from '../../api/feeds';
import type { AppThunk, RootState } from '../createStore';
import { useAppDispatch, useAppSelector, useIsOnline } from '../hooks';
import { statusOf, type Source } from '../source';

export interface FeedSource<Data> extends Source<Data> {
  /** Whether the last page is full, in the phone's own copy too. */
  hasMore: boolean;
  loadMore(): void;
}

function dataAt({ liveFeeds, keptFeeds }: RootState, key: string) {
  const heard = liveFeeds[key]?.data;
  return heard === undefined ? keptFeeds.copies[key]?.data : heard;
}

/** What the phone knows of a feed, without listening to it. */
export const selectFeed = <Data>(state: RootState, feed: Feed<Data>) =>
  dataAt(state, keyOf(feed)) as Data | undefined;

/** Listens until the returned function is called. */
export const watchFeed =
  (key: string): AppThunk<() => void> =>
  (_dispatch, _getState, { feeds }) =>
    feeds.watch(key);

/** False while a feed's data is the phone's own copy, which the server has not yet confirmed. It does not listen. */
export function useIsLive(feed: Feed) {
  const key = keyOf(feed);
  return useAppSelector(state => state.liveFeeds[key]?.data !== undefined);
}

/** Listens while the component is mounted. With no feed it stays `loading`. */
export function useFeed<Data>(feed: Feed<Data> | undefined): FeedSource<Data> {
  const key = feed ? keyOf(feed) : '';
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const data = useAppSelector(state => dataAt(state, key)) as Data | undefined;
  const problem = useAppSelector(state => state.liveFeeds[key]?.problem);
  const isFullPage = Array.isArray(data) && data.length === feed?.pageSize;
  const hasMore = useAppSelector(
    state => state.liveFeeds[key]?.hasMore ?? isFullPage,
  );

  useEffect(
    () => (key ? dispatch(watchFeed(key)) : undefined),
    [dispatch, key],
  );

  return useMemo(
    () => ({
      data,
      status: statusOf(data, problem, isOnline),
      problem,
      hasMore,
      loadMore: () =>
        dispatch((_dispatch, _getState, { feeds }) => feeds.loadMore(key)),
      retry: () =>
        dispatch((_dispatch, _getState, { feeds, watchdog }) => {
          watchdog.reconnect();
          feeds.retryFailed();
        }),
    }),
    [data, dispatch, hasMore, isOnline, key, problem],
  );
}
