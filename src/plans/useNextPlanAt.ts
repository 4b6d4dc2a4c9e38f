import { compact, identity, minBy } from 'es-toolkit';
import { nextMeetingAt } from '../../domain';
import { plansFeed } from '../api/plans';
import { useFeed, useNow } from '../store';

/** When a group next meets. Plans alone say so, which keeps a vote's writes from costing Home a read. */
export function useNextPlanAt(groupId: string): number | undefined {
  const now = useNow();
  const plans = useFeed(plansFeed(groupId)).data ?? [];
  return minBy(compact(plans.map(plan => nextMeetingAt(plan, now))), identity);
}
