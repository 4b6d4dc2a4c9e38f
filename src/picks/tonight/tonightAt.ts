import moment from 'moment';
import { MINUTE } from '../../../domain';

const DINNER_HOUR = 19;
const NIGHT_ENDS_HOUR = 4;
const HALF_HOUR = 30 * MINUTE;

/** Seven this evening by the phone's clock or, from then until the night is over, the next half hour. */
export function tonightAt(now: number) {
  const soonest = Math.ceil(now / HALF_HOUR) * HALF_HOUR;
  const dinner = moment(now).hour(DINNER_HOUR).startOf('hour').valueOf();
  return moment(now).hour() < NIGHT_ENDS_HOUR
    ? soonest
    : Math.max(soonest, dinner);
}
