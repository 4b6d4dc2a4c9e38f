import { useMemo } from 'react';
import { blocksFeed } from '../api/safety';
import { useFeed, useUserId } from '../store';

export const useBlocks = () => useFeed(blocksFeed(useUserId()));

/** The people whose messages and reviews I do not see. */
export function useBlockedIds(): ReadonlySet<string | null> {
  const { data } = useBlocks();
  return useMemo(() => new Set(data?.map(block => block.blockedId)), [data]);
}
