import { useEffect } from 'react';
import { wasHeld, type SeatedDinner } from '../../../domain';
import { memoryFeed } from '../../api/visits';
import { useFeed, useIsOnline, useNow, type FeedSource } from '../../store';

/** Enough to fill a screen, after which scrolling asks for more. */
const A_SCREENFUL = 3;

/** The dinners that a group has had. */
export function useMemory(groupId: string): FeedSource<SeatedDinner[]> {
  const now = useNow();
  const isOnline = useIsOnline();
  const source = useFeed(memoryFeed(groupId));
  const held = source.data?.filter(dinner => wasHeld(dinner, now));
  // A page can be mostly dinners that are to come, or that never got a place.
  const isShort = source.hasMore && (held?.length ?? 0) < A_SCREENFUL;

  useEffect(() => {
    if (isShort) {
      source.loadMore();
    }
  }, [isShort, source]);

  return isShort && !held?.length
    ? { ...source, data: undefined, status: isOnline ? 'loading' : 'offline' }
    : { ...source, data: held };
}
