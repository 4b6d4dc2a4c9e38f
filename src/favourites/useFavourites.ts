import { useMemo } from 'react';
import { favouritesFeed } from '../api/favourites';
import { useAppSelector, useFeed, useUserId } from '../store';
import { withUnsent } from './changes';

/** My favourites a page at a time, with the changes that are still on their way. */
export function useFavourites() {
  const stored = useFeed(favouritesFeed(useUserId()));
  const outbox = useAppSelector(state => state.outbox.items);
  return useMemo(() => {
    const favourites = withUnsent(stored.data ?? [], outbox);
    const isKnown = stored.data !== undefined || favourites.length > 0;
    return { ...stored, data: isKnown ? favourites : undefined };
  }, [stored, outbox]);
}
