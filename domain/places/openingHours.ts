import moment, { type MomentZone } from 'moment-timezone';
import { HOUR, MINUTE } from '../core';
import type { OpeningPeriod, Place, WeekTime } from './records';

const CLOSES_SOON_WITHIN = HOUR;
const WEEK_MINUTES = 7 * 24 * 60;

/** Times come with the place's zone, in which they are to be shown. */
export type OpenStatus =
  | { state: 'open' | 'closesSoon'; closesAt: number; timeZone: string }
  | { state: 'opensLater'; opensAt: number; timeZone: string }
  | { state: 'alwaysOpen' | 'closed' | 'unknown' };

type Hours = Pick<Place, 'periods' | 'timeZone'>;

export const minuteOfWeek = ({
  day = 0,
  hour = 0,
  minute = 0,
}: Partial<WeekTime>) => (day * 24 + hour) * 60 + minute;

const minutesBetween = (from: number, to: number) =>
  (((to - from) % WEEK_MINUTES) + WEEK_MINUTES) % WEEK_MINUTES;

export const lengthOfPeriod = ({ open, close = open }: OpeningPeriod) =>
  minutesBetween(minuteOfWeek(open), minuteOfWeek(close)) || WEEK_MINUTES;

const minutesLeftIn = (period: OpeningPeriod, minute: number) =>
  lengthOfPeriod(period) - minutesBetween(minuteOfWeek(period.open), minute);

/** Runs on through periods that touch, such as one that ends at midnight and the next day's. */
function minutesUntilClose(periods: OpeningPeriod[], minute: number) {
  let total = 0;
  while (total < WEEK_MINUTES) {
    const reached = minute + total;
    const left = Math.max(
      ...periods.map(period => minutesLeftIn(period, reached)),
    );
    if (left <= 0) {
      break;
    }
    total += left;
  }
  return total;
}

/** When the clock on the wall has moved on by `minutes`, which a clock change makes sooner or later. */
function afterWallMinutes(zone: MomentZone, time: number, minutes: number) {
  const unchanged = (Math.floor(time / MINUTE) + minutes) * MINUTE;
  const changeAt = zone.untils.find(until => until > time) ?? Infinity;
  if (unchanged < changeAt) {
    return unchanged;
  }
  const shift = zone.utcOffset(changeAt) - zone.utcOffset(time);
  return Math.max(changeAt, unchanged + shift * MINUTE);
}

export function openStatus(
  { periods, timeZone }: Hours,
  time: number,
): OpenStatus {
  if (periods?.length === 0) {
    return { state: 'closed' };
  }
  if (periods?.some(period => !period.close)) {
    return { state: 'alwaysOpen' };
  }
  const zone = timeZone && moment.tz.zone(timeZone);
  if (!periods || !zone) {
    return { state: 'unknown' };
  }

  const wall = moment.tz(time, timeZone);
  const minute = minuteOfWeek({
    day: wall.day(),
    hour: wall.hour(),
    minute: wall.minute(),
  });
  const left = minutesUntilClose(periods, minute);
  if (left >= WEEK_MINUTES) {
    return { state: 'alwaysOpen' };
  }
  if (left > 0) {
    const closesAt = afterWallMinutes(zone, time, left);
    const isSoon = closesAt - time <= CLOSES_SOON_WITHIN;
    return { state: isSoon ? 'closesSoon' : 'open', closesAt, timeZone };
  }
  const wait = Math.min(
    ...periods.map(({ open }) => minutesBetween(minute, minuteOfWeek(open))),
  );
  const opensAt = afterWallMinutes(zone, time, wait);
  return { state: 'opensLater', opensAt, timeZone };
}

/** Undefined when the hours are unknown. */
export function isOpenAt(place: Hours, time: number) {
  const { state } = openStatus(place, time);
  return state === 'unknown'
    ? undefined
    : state !== 'opensLater' && state !== 'closed';
}
