import { compact, sortBy } from 'es-toolkit';
import moment from 'moment';
import {
  comingDates,
  dinnerOn,
  nextMeetingAt,
  planDayAt,
  plannedDinnerId,
  type Dinner,
  type Plan,
  type PlanKey,
  type Rsvp,
} from '../../domain';
import { dinnerFeed, dinnersFromFeed } from '../api/dinners';
import { myRsvpsFeed, plansFeed } from '../api/plans';
import {
  gather,
  useFeed,
  useNow,
  useUserId,
  type FeedSource,
  type Source,
} from '../store';
import { usePlan } from './usePlan';

// A plan's day can be a day behind UTC's, and its meal can then be put earlier.
const DAYS_OF_SLACK = 2;

/** One date of a plan, as this phone knows it. */
export interface PlanDate {
  plan: Plan;
  day: string;
  dinner: Dinner;
}

interface Agenda {
  dinners: Dinner[];
  myRsvps: Rsvp[];
}

export const dateKeyOf = ({ plan, day }: PlanDate) => ({
  groupId: plan.groupId,
  eventId: plan.id,
  day,
});

/** What is stored about the coming dates. Its feeds follow the plans and not the clock, so their kept copies serve offline. */
function useAgenda(groupId: string) {
  const userId = useUserId();
  const plans = useFeed(plansFeed(groupId));
  const times = compact(plans.data?.map(({ nextAt }) => nextAt) ?? []);
  const from =
    times.length > 0
      ? moment
          .utc(Math.min(...times))
          .subtract(DAYS_OF_SLACK, 'days')
          .startOf('day')
      : undefined;
  const fromDay = from?.format('YYYY-MM-DD');
  const dinners = useFeed(from && dinnersFromFeed(groupId, from.valueOf()));
  const myRsvps = useFeed(
    fromDay ? myRsvpsFeed(groupId, userId, fromDay) : undefined,
  );
  return { plans, fromDay, agenda: gather({ plans, dinners, myRsvps }) };
}

/** My own answer comes from my RSVP, which this phone has before the server has copied it. */
function dateIn(
  { dinners, myRsvps }: Agenda,
  plan: Plan,
  day: string,
  now: number,
): PlanDate | null {
  const id = plannedDinnerId({ eventId: plan.id, day });
  const stored = dinners.find(each => each.id === id);
  const mine = myRsvps.find(rsvp => plannedDinnerId(rsvp) === id);
  const dinner = dinnerOn(plan, day, stored, now);
  if (!dinner) {
    return null;
  }
  const rsvps = {
    ...dinner.rsvps,
    ...(mine && { [mine.userId]: mine.answer }),
  };
  return { plan, day, dinner: { ...dinner, rsvps } };
}

/** The next few dates of each of a group's plans, soonest first. */
export function useComingDates(
  groupId: string,
  perPlan: number,
): FeedSource<PlanDate[]> {
  const now = useNow();
  const { plans, agenda } = useAgenda(groupId);
  const known = agenda.data;
  if (plans.data?.length === 0) {
    return { ...plans, data: [] };
  }
  // A plan that is yet to be read may have a date at any time after the last one read.
  const knownUntil = (plans.hasMore && plans.data?.at(-1)?.nextAt) || Infinity;
  const dates = known?.plans.flatMap(plan =>
    comingDates(plan, now, perPlan)
      .filter(time => time <= knownUntil)
      .map(time => dateIn(known, plan, planDayAt(plan, time), now)),
  );
  return {
    ...plans,
    ...agenda,
    data: dates && sortBy(compact(dates), [({ dinner }) => dinner.mealAt]),
  };
}

/** One date, or with no day the plan's next. Null when the plan or the date is gone. */
export function useDate(
  key: PlanKey & { day?: string },
): Source<PlanDate | null> {
  const { groupId, eventId } = key;
  const now = useNow();
  const source = usePlan({ groupId, eventId });
  const { agenda, fromDay } = useAgenda(groupId);
  const plan = source.data;
  const day =
    key.day ??
    (plan && planDayAt(plan, nextMeetingAt(plan, now) ?? plan.startsAt));
  const isPast = plan && day && !(fromDay && day > fromDay);
  const past = useFeed(
    isPast
      ? dinnerFeed({ groupId, dinnerId: plannedDinnerId({ eventId, day }) })
      : undefined,
  );

  if (!plan || !day) {
    return { ...source, data: plan === null ? null : undefined };
  }
  if (isPast) {
    const known = { dinners: compact([past.data]), myRsvps: [] };
    return {
      ...past,
      data: past.data === undefined ? undefined : dateIn(known, plan, day, now),
    };
  }
  return {
    ...agenda,
    data: agenda.data && dateIn(agenda.data, plan, day, now),
  };
}
