import moment from 'moment';
import { countWords, HOUR, MINUTE, SECOND } from '../../domain';

/** "7 PM", "7:30 PM" */
export function timeWords(at: number | moment.Moment) {
  const time = moment(at);
  return time.format(time.minutes() === 0 ? 'h A' : 'h:mm A');
}

/** "Today", "Tomorrow", "Friday", "Last Friday", "8 Jan", "8 Jan 2025" */
export const dayWords = (at: number, now: number) =>
  moment(at).calendar(now, {
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: '[Yesterday]',
    nextWeek: 'dddd',
    lastWeek: '[Last] dddd',
    sameElse: moment(at).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY',
  });

/** "Tomorrow at 7:30 PM" */
export const dayAndTimeWords = (at: number, now: number) =>
  `${dayWords(at, now)} at ${timeWords(at)}`;

/** "just now", "5 minutes ago" */
export const agoWords = (at: number, now: number) =>
  now - at < MINUTE ? 'just now' : moment(at).from(now);

/** "10 minutes", "1 hour 30 minutes", "48 hours". A minute that has begun counts whole. */
export function lengthWords(length: number) {
  const span = moment.duration(Math.ceil(length / MINUTE), 'minutes');
  const hours = Math.floor(span.asHours());
  const minutes = countWords(span.minutes(), 'minute');
  if (hours === 0) {
    return minutes;
  }
  return span.minutes() === 0
    ? countWords(hours, 'hour')
    : `${countWords(hours, 'hour')} ${minutes}`;
}

/** "08:12" within the last hour, "5h 08m" before it. */
export function countdownWords(left: number) {
  const span = moment.duration(
    Math.max(0, Math.ceil(left / SECOND)),
    'seconds',
  );
  const face = moment.utc(span.asMilliseconds());
  return span.asMilliseconds() < HOUR
    ? face.format('mm:ss')
    : `${Math.floor(span.asHours())}h ${face.format('mm')}m`;
}
