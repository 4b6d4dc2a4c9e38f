import type { Plan, PlanKey } from '../../domain';
import { planFeed, plansFeed } from '../api/plans';
import { useFeed, type FeedSource } from '../store';

/** A plan, or null when there is none. Only one that has no date to come costs a read of its own. */
export function usePlan(key: PlanKey): FeedSource<Plan | null> {
  const coming = useFeed(plansFeed(key.groupId));
  const listed = coming.data?.find(({ id }) => id === key.eventId);
  const alone = useFeed(coming.data && !listed ? planFeed(key) : undefined);
  return coming.data && !listed ? alone : { ...coming, data: listed };
}
