import { compact } from 'es-toolkit';
import { reviewFeed, reviewsFeed } from '../api/reviews';
import { useBlockedIds, useBlocks } from '../safety';
import { gather, useFeed, useUserId } from '../store';

export const useMyReview = (placeId: string) =>
  useFeed(reviewFeed({ userId: useUserId(), placeId }));

/** Mine first, however old, then the newest by people I have not blocked. */
export function useReviews(placeId: string) {
  const userId = useUserId();
  const mine = useMyReview(placeId).data;
  const pages = useFeed(reviewsFeed(placeId));
  const blockedIds = useBlockedIds();
  // Waiting for the blocks keeps a blocked person's words from showing for a moment.
  const both = gather({ pages, blocks: useBlocks() });
  const others = both.data?.pages.filter(
    review => review.userId !== userId && !blockedIds.has(review.userId),
  );

  return {
    mine,
    source: { ...both, data: others && compact([mine, ...others]) },
    loadMore: pages.hasMore ? pages.loadMore : undefined,
  };
}
