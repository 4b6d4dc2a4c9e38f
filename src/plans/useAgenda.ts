import { compact } from 'es-toolkit';
import moment from 'moment';
import {
  dinnerOn,
  plannedDinnerId,
  type Dinner,
  type Plan,
} from '../../domain';
import { comingDinnersFeed, myRsvpsFeed, plansFeed } from '../api/plans';
import { useUnsentAnswers } from '../groups/answers';
import { gather, useFeed, useNow, useUserId, type FeedSource } from '../store';
import type { PlanDate } from './planDate';

// A plan's day can be a day behind UTC's, and its meal can then be put earlier.
const DAYS_OF_SLACK = 2;

/** The last record read, when more may follow it. */
const edgeOf = <Item>({ data, hasMore }: FeedSource<Item[]>) =>
  hasMore ? data?.at(-1) : undefined;

/** What is stored about a group's coming dates. Its feeds follow the plans and not the clock, so their kept copies serve offline. */
export function useAgenda(groupId: string) {
  const userId = useUserId();
  const now = useNow();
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
  const dinners = useFeed(from && comingDinnersFeed(groupId, from.valueOf()));
  const sent = useFeed(
    fromDay ? myRsvpsFeed(groupId, userId, fromDay) : undefined,
  );
  const unsent = useUnsentAnswers(groupId).filter(each => each.kind === 'rsvp');

  /** My own answer comes from this phone, which has it before the server has copied it to the dinner. */
  function dateOf(plan: Plan, day: string, stored: Dinner[]): PlanDate | null {
    const id = plannedDinnerId({ eventId: plan.id, day });
    const dinner = dinnerOn(
      plan,
      day,
      stored.find(each => each.id === id),
      now,
    );
    if (!dinner) {
      return null;
    }
    const mine = [...unsent, ...(sent.data ?? [])].find(
      rsvp => plannedDinnerId(rsvp) === id,
    );
    const rsvps = { ...dinner.rsvps, ...(mine && { [userId]: mine.answer }) };
    return { plan, day, dinner: { ...dinner, rsvps } };
  }

  return {
    plans,
    stored: gather({ plans, dinners }),
    fromDay,
    /** A plan that is yet to be read may have a date at any time after this. */
    plansKnownUntil: edgeOf(plans)?.nextAt ?? Infinity,
    dinnersKnownBefore: edgeOf(dinners)?.mealAt ?? Infinity,
    dateOf,
    loadMoreDinners() {
      dinners.loadMore();
      sent.loadMore();
    },
  };
}
