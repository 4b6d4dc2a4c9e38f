import moment from 'moment-timezone';
import {
  DAY_MINUTES,
  openingsOn,
  type Opening,
  type Place,
} from '../../../domain';
import { timeWords } from '../../time/words';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

// Any date will do on which the phone's clocks do not change.
const clockWords = (minute: number) =>
  timeWords(new Date(2001, 0, 10, 0, minute).getTime());

const openingWords = ({ from, to }: Opening) =>
  from === 0 && to === DAY_MINUTES
    ? 'Open 24 hours'
    : `${clockWords(from)} – ${clockWords(to)}`;

/** A line for each day. Today is the day where the place is. */
export function weekWords(
  { periods = [], timeZone }: Pick<Place, 'periods' | 'timeZone'>,
  now: number,
) {
  const today = (timeZone ? moment.tz(now, timeZone) : moment(now)).day();
  return MONDAY_FIRST.map(day => ({
    name: moment.weekdays(day),
    hours: openingsOn(periods, day).map(openingWords).join('\n') || 'Closed',
    isToday: day === today,
  }));
}
