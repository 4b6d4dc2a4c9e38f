import { groupFeed } from '../api/groups';
import { useFeed } from '../store';

export const useGroup = (groupId: string) => useFeed(groupFeed(groupId));
