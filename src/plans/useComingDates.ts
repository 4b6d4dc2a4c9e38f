import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { agendaOf } from '../../domain';
import { useNow, type FeedSource } from '../store';
import type { PlanDate } from './planDate';
import { useAgenda } from './useAgenda';

export const DATES_AT_A_TIME = 6;

/** The next dates of all a group's plans, soonest first. It stops short rather than leave one out. */
export function useComingDates(groupId: string): FeedSource<PlanDate[]> {
  const now = useNow();
  const [count, setCount] = useState(DATES_AT_A_TIME);
  const { plans, stored, plansKnownUntil, dinnersKnownBefore, ...agenda } =
    useAgenda(groupId);
  const coming = agendaOf(plans.data ?? [], now, count + 1);
  const wanted = coming.slice(0, count);
  const wantedUntil = coming[count - 1]?.at ?? Infinity;

  const readFurther = useEffectEvent(() => {
    if (wantedUntil > plansKnownUntil) {
      plans.loadMore();
    }
    if (wantedUntil >= dinnersKnownBefore) {
      agenda.loadMoreDinners();
    }
  });
  const dinners = stored.data?.dinners;
  useEffect(() => readFurther(), [count, plans.data, dinners]);

  if (plans.data?.length === 0) {
    return { ...plans, data: [] };
  }
  const known = wanted.filter(
    ({ at }) => at <= plansKnownUntil && at < dinnersKnownBefore,
  );
  return {
    ...plans,
    ...stored,
    data:
      dinners &&
      compact(known.map(({ plan, day }) => agenda.dateOf(plan, day, dinners))),
    hasMore:
      dinners !== undefined &&
      known.length === count &&
      (coming.length > count || plans.hasMore),
    loadMore: () => setCount(count + DATES_AT_A_TIME),
  };
}
