import moment from 'moment';
import { MINUTE } from '../../domain';

export const DINNER_HOUR = 19;
const LAST_DINNER_HOUR = 22;
const NIGHT_ENDS_HOUR = 4;
const HALF_HOUR = 30 * MINUTE;

/** By the phone's clock, which in Nepal is a quarter of an hour out of step with UTC. */
function nextHalfHour(at: number) {
  const offset = moment(at).utcOffset() * MINUTE;
  return Math.ceil((at + offset) / HALF_HOUR) * HALF_HOUR - offset;
}

const dinnerTimeOn = (day: moment.MomentInput) =>
  moment(day).hour(DINNER_HOUR).startOf('hour').valueOf();

/** The first dinner time at or after `earliest`. Late at night that is tomorrow's. */
export function suggestMealTime(earliest: number) {
  const soonest = nextHalfHour(earliest);
  return moment(soonest).hour() < LAST_DINNER_HOUR
    ? Math.max(soonest, dinnerTimeOn(soonest))
    : dinnerTimeOn(moment(soonest).add(1, 'day'));
}

/** Seven this evening by the phone's clock or, from then until the night is over, the next half hour. */
export function tonightAt(now: number) {
  const soonest = nextHalfHour(now);
  return moment(now).hour() < NIGHT_ENDS_HOUR
    ? soonest
    : Math.max(soonest, dinnerTimeOn(now));
}
