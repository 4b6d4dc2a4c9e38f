import { parse, type ParsedResult } from 'chrono-node/en';
import moment from 'moment';
import { FURTHEST_PLAN } from '../../domain';
import { DINNER_HOUR } from '../time/mealTimes';

const MORNING = /\b(breakfast|brunch|morning)\b/i;
const MIDDAY = /\b(lunch|afternoon)\b/i;
const BRUNCH_HOUR = 10;
const NOON = 12;

function clockTimeOf(said: ParsedResult['start'], option: string) {
  if (!said.isCertain('hour')) {
    const later = MIDDAY.test(option) ? NOON : DINNER_HOUR;
    return { hour: MORNING.test(option) ? BRUNCH_HOUR : later };
  }
  const hour = said.get('hour') ?? 0;
  // Nobody who says "at 8" of a dinner means the morning.
  const meansEvening =
    !said.isCertain('meridiem') && hour < BRUNCH_HOUR && !MORNING.test(option);
  return {
    hour: meansEvening ? hour + NOON : hour,
    minute: said.get('minute') ?? 0,
  };
}

/** What a poll's winner says of a plan: "Saturday 8pm" is its time, "Picnic" its title, and "Sunday lunch" both. */
export function planNamedIn(option: string, askedAt: number, now: number) {
  const dayAsked = moment(askedAt).startOf('day').toDate();
  // "3/4" is March in some countries and April in others.
  const found = parse(option, dayAsked, { forwardDate: true }).find(
    ({ text, start }) =>
      !text.includes('/') &&
      (['day', 'weekday', 'hour'] as const).some(part => start.isCertain(part)),
  );
  if (!found) {
    return { title: option };
  }
  const at = moment(found.date())
    .startOf('day')
    .set(clockTimeOf(found.start, option))
    .valueOf();
  return {
    title: found.text === option ? undefined : option,
    startsAt: at > now && at < now + FURTHEST_PLAN ? at : undefined,
  };
}
