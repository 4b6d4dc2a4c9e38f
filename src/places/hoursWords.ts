import moment from 'moment-timezone';
import { DAY, isTrading, openStatus, type Place } from '../../domain';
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

/** Google goes on listing the hours of a place that has shut. */
function closureWords(place: Pick<Place, 'businessStatus'>) {
  if (isTrading(place)) {
    return undefined;
  }
  return place.businessStatus === 'CLOSED_PERMANENTLY'
    ? 'Closed for good'
    : 'Closed for the time being';
}

export function hoursWords(
  place: Pick<Place, 'periods' | 'timeZone' | 'businessStatus'>,
  at: number,
): HoursWords {
  const closure = closureWords(place);
  if (closure) {
    return { lead: closure, tone: 'error' };
  }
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
