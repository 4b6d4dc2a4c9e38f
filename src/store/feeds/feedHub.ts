import type { Dispatch } from '@reduxjs/toolkit';
import { SECOND } from '../../../domain';
import {
  feedFrom,
  isOfGroup,
  listenTo,
  type FeedListener,
} from '../../api/feeds';
import { problemFor, type Problem } from '../../api/problems';
import type { Backend } from '../../services';
import { feedClosed, feedDelivered, feedFailed } from './liveFeeds';
import { reusing } from './reusing';

/** Long enough for the next screen to take over a listener without reading it all again. */
const LINGER = 5 * SECOND;

/** Firestore waits for its server without end. After this long a screen says so, and goes on listening. */
const PATIENCE = 12 * SECOND;

interface Channel {
  watchers: number;
  hasFailed: boolean;
  listener?: FeedListener;
  silence?: ReturnType<typeof setTimeout>;
  closing?: ReturnType<typeof setTimeout>;
}

/** Holds one Firestore listener for each feed that something is watching, and reports to the store. */
export function createFeedHub(
  backend: Backend,
  dispatch: Dispatch,
  copyOf: (key: string) => unknown,
) {
  const channels = new Map<string, Channel>();

  function open(key: string, channel: Channel) {
    let last: { data: unknown; hasMore: boolean } | undefined;

    function deliver(heard: unknown, hasMore: boolean) {
      clearTimeout(channel.silence);
      channel.hasFailed = false;
      const data = reusing(last ? last.data : copyOf(key), heard);
      if (data !== last?.data || hasMore !== last?.hasMore) {
        last = { data, hasMore };
        dispatch(feedDelivered({ key, data, hasMore, at: Date.now() }));
      }
    }

    function fail(problem: Problem) {
      clearTimeout(channel.silence);
      last = undefined;
      channel.hasFailed = true;
      dispatch(feedFailed({ key, problem }));
    }

    channel.hasFailed = false;
    channel.silence = setTimeout(
      () => fail(problemFor('unreachable')),
      PATIENCE,
    );
    channel.listener = listenTo(
      backend,
      feedFrom(key),
      { deliver, fail },
      copyOf(key),
    );
  }

  function stop(key: string, channel: Channel) {
    clearTimeout(channel.silence);
    channel.listener?.stop();
    dispatch(feedClosed(key));
  }

  function reopen(key: string, channel: Channel) {
    stop(key, channel);
    open(key, channel);
  }

  function drop(key: string, channel: Channel) {
    clearTimeout(channel.closing);
    channels.delete(key);
    stop(key, channel);
  }

  return {
    watch(key: string) {
      const channel = channels.get(key) ?? { watchers: 0, hasFailed: false };
      channels.set(key, channel);
      channel.watchers += 1;
      clearTimeout(channel.closing);
      if (!channel.listener) {
        open(key, channel);
      } else if (channel.hasFailed) {
        reopen(key, channel);
      }
      return () => {
        channel.watchers -= 1;
        if (channel.watchers === 0 && channels.has(key)) {
          channel.closing = setTimeout(
            () => drop(key, channel),
            channel.hasFailed ? 0 : LINGER,
          );
        }
      };
    },

    loadMore: (key: string) => channels.get(key)?.listener?.loadMore?.(),

    /** Firestore never revives a listener that it has refused. */
    retryFailed() {
      for (const [key, channel] of channels) {
        if (channel.hasFailed) {
          reopen(key, channel);
        }
      }
    },

    /** A listener left open would bring the group's data back. One that a screen still needs must ask the server anew. */
    forgetGroup(groupId: string) {
      for (const [key, channel] of channels) {
        if (isOfGroup(feedFrom(key), groupId)) {
          const end = channel.watchers > 0 ? reopen : drop;
          end(key, channel);
        }
      }
    },

    close() {
      for (const channel of channels.values()) {
        clearTimeout(channel.silence);
        clearTimeout(channel.closing);
        channel.listener?.stop();
      }
      channels.clear();
    },
  };
}

export type FeedHub = ReturnType<typeof createFeedHub>;
