import moment from 'moment';
import { MINUTE, mealTimeProblem, refusals } from '../../../domain';

const DINNER_HOUR = 19;
const LAST_DINNER_HOUR = 22;
const HALF_HOUR = 30 * MINUTE;

/** The first dinner time once the vote is over. */
export function suggestMealTime(deadline: number) {
  const soonest = moment(Math.ceil(deadline / HALF_HOUR) * HALF_HOUR);
  const dinner = soonest.clone().hour(DINNER_HOUR).startOf('hour');
  return soonest.hour() < LAST_DINNER_HOUR
    ? moment.max(soonest, dinner).valueOf()
    : dinner.add(1, 'day').valueOf();
}

export function mealTimeWarning(...timing: Parameters<typeof mealTimeProblem>) {
  const reason = mealTimeProblem(...timing);
  return reason && refusals[reason];
}
