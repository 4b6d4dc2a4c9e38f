import moment from 'moment-timezone';
import { DAY } from '../core';
import type { Schedule } from './records';

const strides = {
  weekly: { length: 1, unit: 'weeks' },
  biweekly: { length: 2, unit: 'weeks' },
  monthly: { length: 1, unit: 'months' },
} as const;

type Zoned = Pick<Schedule, 'timeZone'>;

// With an unknown zone moment would use each device's own, and phones would disagree.
const zoneOf = ({ timeZone }: Zoned) =>
  moment.tz.zone(timeZone) ? timeZone : 'UTC';

export const onPlanClock = (plan: Zoned, time: number) =>
  moment.tz(time, zoneOf(plan));

export const planDayAt = (plan: Zoned, time: number) =>
  onPlanClock(plan, time).format('YYYY-MM-DD');

/** The first `count` dates at or after a time. It costs the same however old the series is. */
export function occurrencesFrom(
  schedule: Schedule,
  from: number,
  count: number,
) {
  const { startsAt, repeat } = schedule;
  if (repeat === 'none') {
    return startsAt >= from && count > 0 ? [startsAt] : [];
  }
  if (startsAt >= from && count === 1) {
    return [startsAt];
  }
  const { length, unit } = strides[repeat];
  const wallClock = onPlanClock(schedule, startsAt).toArray();

  // Always from the first date: stepping on from 28 February would never get back to the 31st.
  function timeOf(turn: number) {
    const then = moment.utc(wallClock).add(turn * length, unit);
    return turn === 0
      ? startsAt
      : moment.tz(then.toArray(), zoneOf(schedule)).valueOf();
  }

  // A guess in UTC, which is at most a turn out either way.
  const guess = Math.floor(moment.utc(from).diff(startsAt, unit) / length);
  const times: number[] = [];
  const first = Math.max(0, guess - 1);
  const last = first + count + 2;
  for (let turn = first; turn <= last && times.length < count; turn++) {
    const time = timeOf(turn);
    if (time >= from) {
      times.push(time);
    }
  }
  return times;
}

/** A plan's first `count` dates, starting with `startsAt`. */
export const occurrences = (schedule: Schedule, count: number) =>
  occurrencesFrom(schedule, schedule.startsAt, count);

/** When the plan meets on that day, if it does. */
export const occurrenceOn = (schedule: Schedule, day: string) =>
  occurrencesFrom(schedule, moment.utc(day).valueOf() - DAY, 1).find(
    time => planDayAt(schedule, time) === day,
  );
