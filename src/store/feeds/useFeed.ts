import { useEffect, useMemo } from 'react';
import { keyOf, type Feed } from '../../api/feeds';
import type { AppThunk, RootState } from '../createStore';
import { useAppDispatch, useAppSelector, useIsOnline } from '../hooks';
import { statusOf, type Source } from '../source';

export interface FeedSource<Data> extends Source<Data> {
  /** False while the data is the phone's own copy, which the server has not yet confirmed. */
  isLive: boolean;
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

/** Listens while the component is mounted. With no feed it stays `loading`. */
export function useFeed<Data>(feed: Feed<Data> | undefined): FeedSource<Data> {
  const key = feed ? keyOf(feed) : '';
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const live = useAppSelector(state => state.liveFeeds[key]);
  const data = useAppSelector(state => dataAt(state, key)) as Data | undefined;

  useEffect(
    () => (key ? dispatch(watchFeed(key)) : undefined),
    [dispatch, key],
  );

  return useMemo(
    () => ({
      data,
      status: statusOf(data, live?.problem, isOnline),
      problem: live?.problem,
      isLive: live?.data !== undefined,
      hasMore: live?.hasMore ?? false,
      loadMore: () =>
        dispatch((_dispatch, _getState, { feeds }) => feeds.loadMore(key)),
      retry: () =>
        dispatch((_dispatch, _getState, { feeds }) => feeds.retryFailed()),
    }),
    [data, dispatch, isOnline, key, live],
  );
}
