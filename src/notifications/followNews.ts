import {
  audienceOf,
  hearEverything,
  isWanted,
  MINUTE,
  speakerOf,
  winnerNoteId,
  type Announcement,
  type Group,
  type Reminder,
} from '../../domain';
import { keyOf, type Feed } from '../api/feeds';
import { myGroupsFeed } from '../api/groups';
import { notificationSettingsFeed } from '../api/notifications';
import { blocksFeed } from '../api/safety';
import type { AppStore } from '../store/createStore';
import { serverNow } from '../store/device';
import { selectFeed, watchFeed } from '../store/feeds/useFeed';
import {
  awaitedVoteIds,
  eventsIn,
  remindersIn,
  type Earshot,
} from './overhear';

/** What the app catches up on after a spell in the background is no longer news. */
const FRESH_FOR = 2 * MINUTE;

/** Looking waits for a burst of changes to end, and stays out of the way of the screen that made them. */
const LOOK_AFTER = 100;

interface Heard {
  events: Announcement[];
  reminders: Reminder[];
  awaitedIds: string[];
  isForMe(announcement: Announcement): boolean;
}

/** Reports what the phone's listeners have heard, as the store changes. Returns how to stop. */
export function followNews(
  store: AppStore,
  userId: string,
  report: (heard: Heard) => void,
) {
  const since = serverNow(store.getState());
  const held = new Map<string, () => void>();
  const winnersAtFirst = new Map<string, string[]>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function holdOnly(keys: Set<string>) {
    for (const [key, release] of held) {
      if (!keys.has(key)) {
        held.delete(key);
        release();
      }
    }
    for (const key of keys) {
      held.set(key, held.get(key) ?? store.dispatch(watchFeed(key)));
    }
  }

  // A group's winners carry no time, so the new ones are those that the server did not list at first.
  function winnersSinceFirst({ id, recentWinners }: Group) {
    const present = recentWinners.map(({ voteId, placeId }) =>
      winnerNoteId(voteId, placeId),
    );
    const first = winnersAtFirst.get(id) ?? present;
    winnersAtFirst.set(id, first);
    return present.filter(noteId => !first.includes(noteId));
  }

  function look() {
    timer = undefined;
    const state = store.getState();
    const asked = new Set<string>();
    function read<Data>(feed: Feed<Data>) {
      asked.add(keyOf(feed));
      return selectFeed(state, feed);
    }

    const groups = read(myGroupsFeed(userId));
    const settings = read(notificationSettingsFeed(userId));
    const blocks = read(blocksFeed(userId));
    if (groups && blocks && settings !== undefined) {
      const areLive = state.liveFeeds[keyOf(myGroupsFeed(userId))]?.data;
      const newWinners = areLive ? groups.flatMap(winnersSinceFirst) : [];
      const earshot: Earshot = {
        userId,
        state,
        groups,
        since,
        read,
        isFresh: at => at > Math.max(since, serverNow(state) - FRESH_FOR),
        isNewWinner: id =>
          newWinners.includes(id) && !state.notifications.shownIds.includes(id),
      };
      const isForMe = (announcement: Announcement) =>
        audienceOf(announcement).includes(userId) &&
        isWanted(announcement, settings ?? hearEverything) &&
        !blocks.some(({ id }) => id === speakerOf(announcement));
      report({
        events: eventsIn(earshot),
        reminders: remindersIn(earshot),
        awaitedIds: awaitedVoteIds(earshot),
        isForMe,
      });
    }
    holdOnly(asked);
  }

  const unsubscribe = store.subscribe(() => {
    timer ??= setTimeout(look, LOOK_AFTER);
  });
  look();
  return () => {
    unsubscribe();
    clearTimeout(timer);
    holdOnly(new Set());
  };
}
