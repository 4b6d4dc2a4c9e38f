import { difference } from 'es-toolkit';
import { myOpenSplitsFeed } from '../../src/api/bills';
import { messagesFeed } from '../../src/api/chat';
import { keyOf, type Feed } from '../../src/api/feeds';
import { myGroupsFeed } from '../../src/api/groups';
import { myOpenVotesFeed } from '../../src/api/votes';
import type { AppStore } from '../../src/store/createStore';
import { selectFeed, watchFeed } from '../../src/store/feeds/useFeed';

/** Listens as Home and each group's chat do, and reports a group that goes from the list. */
export function openScreens(
  store: AppStore,
  uid: string,
  onLost: (groupId: string) => void,
) {
  const watch = (feed: Feed) => store.dispatch(watchFeed(keyOf(feed)));
  const chats = new Map<string, () => void>();
  let known: string[] = [];

  function followGroups() {
    const groups = selectFeed(store.getState(), myGroupsFeed(uid)) ?? [];
    const [earlier, present] = [known, groups.map(({ id }) => id)];
    known = present;
    for (const groupId of difference(present, earlier)) {
      chats.set(groupId, watch(messagesFeed(groupId)));
    }
    for (const groupId of difference(earlier, present)) {
      chats.get(groupId)?.();
      onLost(groupId);
    }
  }

  [myGroupsFeed, myOpenVotesFeed, myOpenSplitsFeed].forEach(feedOf =>
    watch(feedOf(uid)),
  );
  followGroups();
  store.subscribe(followGroups);
}
