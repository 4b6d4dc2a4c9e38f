import type { Group } from '../../domain';
import { groupFeed } from '../api/groups';
import { useFeed, type FeedSource } from '../store';
import { useMyGroups } from './useMyGroups';

/**
 * One of my groups, or null when it is not mine. It comes out of Home's list, so it costs no read and is
 * there offline. Only a group that the list has yet to hear of, just made or joined, is asked for by itself.
 */
export function useGroup(groupId: string): FeedSource<Group | null> {
  const mine = useMyGroups();
  const listed = mine.data?.find(({ id }) => id === groupId);
  const alone = useFeed(listed ? undefined : groupFeed(groupId));
  if (listed) {
    return { ...mine, data: listed };
  }
  return alone.problem?.reason === 'notAllowed'
    ? { ...alone, data: null, status: 'ready' }
    : alone;
}
