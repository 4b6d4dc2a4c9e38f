import {
  mealTimeProblem,
  planDayOf,
  VOTE_MINUTES,
  type Vote,
} from '../../../domain';
import type { NewVoteRoutes } from './routes';

/** What New vote opens with after a vote that came to nothing. A plan's stays with its date while there is time. */
export function secondTry(
  { groupId, dinnerId, mealAt }: Vote,
  now: number,
): NewVoteRoutes['NewVote'] {
  const date = planDayOf(dinnerId);
  return date && !mealTimeProblem({ minutes: VOTE_MINUTES.min, mealAt }, now)
    ? { groupId, date, mealAt }
    : { groupId };
}
