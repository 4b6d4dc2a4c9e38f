import { myGroupsFeed } from '../api/groups';
import { useFeed, useUserId } from '../store';

export const useMyGroups = () => useFeed(myGroupsFeed(useUserId()));
