import { compact } from 'es-toolkit';
import {
  nextMeetingAt,
  occurrenceOn,
  planDayAt,
  plannedDinnerId,
  type PlanKey,
} from '../../domain';
import { dinnerFeed } from '../api/dinners';
import { useFeed, useNow, type Source } from '../store';
import type { PlanDate } from './planDate';
import { useAgenda } from './useAgenda';
import { usePlan } from './usePlan';

/** One date, or with no day the plan's next. Null when the plan or the date is gone. */
export function useDate(
  key: PlanKey & { day?: string },
): Source<PlanDate | null> {
  const { groupId, eventId } = key;
  const now = useNow();
  const source = usePlan({ groupId, eventId });
  const { stored, fromDay, dinnersKnownBefore, dateOf } = useAgenda(groupId);
  const plan = source.data;
  const day =
    key.day ??
    (plan && planDayAt(plan, nextMeetingAt(plan, now) ?? plan.startsAt));
  // A date in the group's list costs no read, and is there offline.
  const isUnlisted =
    plan &&
    day &&
    (!fromDay ||
      day <= fromDay ||
      (occurrenceOn(plan, day) ?? Infinity) >= dinnersKnownBefore);
  const alone = useFeed(
    isUnlisted
      ? dinnerFeed({ groupId, dinnerId: plannedDinnerId({ eventId, day }) })
      : undefined,
  );

  if (!plan || !day) {
    return { ...source, data: plan === null ? null : undefined };
  }
  if (isUnlisted) {
    const { data } = alone;
    return {
      ...alone,
      data: data === undefined ? data : dateOf(plan, day, compact([data])),
    };
  }
  return {
    ...stored,
    data: stored.data && dateOf(plan, day, stored.data.dinners),
  };
}
