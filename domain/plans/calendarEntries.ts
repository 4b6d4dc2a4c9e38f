import { DAY } from '../core';
import { FURTHEST_PLAN } from './editing';
import { occurrencesFrom, onPlanClock, planDayAt } from './occurrences';
import type { Plan, Schedule } from './records';

const SHORTEST_MONTH = 28;
const SINGLE_ENTRIES = 12;

/** How far into a weekly series people can look, and so skip. */
const MAX_DATES_AHEAD = Math.ceil(FURTHEST_PLAN / (7 * DAY));

/** It names no place: Google's content may not be copied into a calendar. */
export interface CalendarEntry extends Schedule {
  title: string;
  /** How many dates a repeating entry has. Left out, it never ends. */
  count?: number;
}

export type CalendarPlan = Schedule & Pick<Plan, 'title' | 'skippedDays'>;

/** What a phone's calendar needs to show a plan's coming dates. A series is cut into runs around its skips. */
export function calendarEntries(plan: CalendarPlan, now: number) {
  const { title, timeZone, repeat } = plan;
  const isSkipped = (time: number) =>
    plan.skippedDays.includes(planDayAt(plan, time));

  // A calendar leaves out the months that lack the day, where a plan takes their last.
  const outrunsFebruary =
    repeat === 'monthly' &&
    onPlanClock(plan, plan.startsAt).date() > SHORTEST_MONTH;
  if (repeat === 'none' || outrunsFebruary) {
    return occurrencesFrom(plan, now, SINGLE_ENTRIES)
      .filter(time => !isSkipped(time))
      .map<CalendarEntry>(startsAt => ({
        title,
        timeZone,
        startsAt,
        repeat: 'none',
      }));
  }

  const entries: CalendarEntry[] = [];
  let run: Required<CalendarEntry> | undefined;
  const skippable = plan.skippedDays.length > 0 ? MAX_DATES_AHEAD : 0;
  for (const startsAt of occurrencesFrom(plan, now, skippable + 1)) {
    if (!isSkipped(startsAt)) {
      run ??= { title, timeZone, repeat, startsAt, count: 0 };
      run.count += 1;
    } else if (run) {
      entries.push(run);
      run = undefined;
    }
  }
  return run ? [...entries, { ...run, count: undefined }] : entries;
}
