import { compact } from 'es-toolkit';
import moment from 'moment';
import {
  onPlanClock,
  rsvpAnswers,
  whoAnswered,
  type Dinner,
  type Group,
  type Repeat,
  type RsvpAnswer,
  type Schedule,
} from '../../domain';
import { timeWords } from '../time/words';

export const repeatWords: Record<Repeat, string> = {
  none: 'Just once',
  weekly: 'Weekly',
  biweekly: 'Every other week',
  monthly: 'Monthly',
};

export const answerWords: Record<RsvpAnswer, string> = {
  going: 'Going',
  maybe: 'Maybe',
  notGoing: 'Not going',
};

/** "Sunday 31 January", with the year when it is not this one. */
export const dateWords = (at: number, now: number) =>
  moment(at).format(
    moment(at).isSame(now, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY',
  );

export const whenWords = (at: number, now: number) =>
  `${dateWords(at, now)} at ${timeWords(at)}`;

/** "Sun 7 PM in New York", or nothing when the plan's clock and this phone's agree at that time. */
export function planTimeWords(plan: Pick<Schedule, 'timeZone'>, at: number) {
  const there = onPlanClock(plan, at);
  const city = plan.timeZone.split('/').at(-1)?.replaceAll('_', ' ');
  return there.utcOffset() === moment(at).utcOffset()
    ? undefined
    : `${there.format('ddd')} ${timeWords(there)} in ${city}`;
}

/** "3 going · 1 maybe" */
export function turnoutWords(group: Group, dinner: Dinner) {
  const counts = rsvpAnswers.map(answer => {
    const { length } = whoAnswered(group, dinner, answer);
    return length > 0 && `${length} ${answerWords[answer].toLowerCase()}`;
  });
  return compact(counts).join(' · ');
}
