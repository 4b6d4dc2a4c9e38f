import type { Access } from '../../domain';
import { profileFeed } from '../api/accounts';
import { useMyGroups } from '../groups/useMyGroups';
import { useFeed, useNow, useUserId } from '../store';

/** What the access rule asks about me, from feeds that are already open. */
export function useAccess(groupId?: string) {
  const myGroups = useMyGroups().data ?? [];
  return {
    user: useFeed(profileFeed(useUserId())).data ?? { premiumUntil: null },
    group: myGroups.find(({ id }) => id === groupId),
    myGroups,
    now: useNow(),
  } satisfies Access;
}
