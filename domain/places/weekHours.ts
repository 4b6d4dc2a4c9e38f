import { range, sortBy } from 'es-toolkit';
import { lengthOfPeriod, minuteOfWeek } from './openingHours';
import type { OpeningPeriod } from './records';

export const DAY_MINUTES = 24 * 60;

/** In minutes from that day's midnight. A late close runs past the day's end. */
export interface Opening {
  day: number;
  from: number;
  to: number;
}

/** A night belongs to the day it began. Only a period of more than a day is cut at each midnight. */
function openingsIn(period: OpeningPeriod): Opening[] {
  const start = minuteOfWeek(period.open);
  const day = Math.floor(start / DAY_MINUTES);
  const from = start % DAY_MINUTES;
  const to = from + lengthOfPeriod(period);
  if (to - from <= DAY_MINUTES) {
    return [{ day, from, to }];
  }
  return range(Math.ceil(to / DAY_MINUTES)).map(daysOn => ({
    day: (day + daysOn) % 7,
    from: daysOn === 0 ? from : 0,
    to: Math.min(to - daysOn * DAY_MINUTES, DAY_MINUTES),
  }));
}

/** When a place is open on one day of the week, earliest first. 0 is Sunday. */
export const openingsOn = (periods: OpeningPeriod[], day: number) =>
  sortBy(
    periods.flatMap(openingsIn).filter(opening => opening.day === day),
    ['from'],
  );
