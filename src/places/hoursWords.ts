import moment from 'moment-timezone';
import { DAY, openStatus, type Place } from '../../domain';
import { timeWords } from '../time/words';

interface HoursWords {
  lead: string;
  rest?: string;
  tone: 'success' | 'warning' | 'error' | 'muted';
}

/** By the clock on the place's wall, with the day when the time alone would mislead. */
function whenWords(time: number, from: number, timeZone: string) {
  const onWall = moment.tz(time, timeZone).local(true);
  const day = time - from >= DAY ? onWall.format('ddd ') : '';
  return day + timeWords(onWall.valueOf());
}

export function hoursWords(
  place: Pick<Place, 'periods' | 'timeZone'>,
  at: number,
): HoursWords {
  const status = openStatus(place, at);
  switch (status.state) {
    case 'open':
      return {
        lead: 'Open',
        rest: ` until ${whenWords(status.closesAt, at, status.timeZone)}`,
        tone: 'success',
      };
    case 'closesSoon':
      return {
        lead: 'Closes soon',
        rest: ` · ${whenWords(status.closesAt, at, status.timeZone)}`,
        tone: 'warning',
      };
    case 'opensLater':
      return {
        lead: 'Closed',
        rest: ` · opens ${whenWords(status.opensAt, at, status.timeZone)}`,
        tone: 'error',
      };
    case 'alwaysOpen':
      return { lead: 'Open', rest: ' 24 hours', tone: 'success' };
    case 'closed':
      return { lead: 'Closed', tone: 'error' };
    case 'unknown':
      return { lead: 'Hours unknown', tone: 'muted' };
  }
}
