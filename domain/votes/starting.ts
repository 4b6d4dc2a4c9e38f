import { DAY, MINUTE } from '../core';
import type { RefusalReason } from '../refusals';
import type { Vote } from './records';

export const BUILD_TIME_LIMIT = MINUTE;

const LONGEST_VOTE_FOR_NOW_MINUTES = 120;
const FURTHEST_MEAL = 366 * DAY;
// The deadline is a length, so it creeps on while the starter fills in the form.
const FORM_FILLING_TIME = 5 * MINUTE;

interface Timing {
  minutes: number;
  mealAt?: number;
}

/** A vote this long is not about eating now, so New vote asks when the meal is. */
export const needsMealTime = (minutes: number) =>
  minutes > LONGEST_VOTE_FOR_NOW_MINUTES;

export function scheduleVote({ minutes, mealAt }: Timing, now: number) {
  const deadline = now + minutes * MINUTE;
  return {
    deadline,
    mealAt: mealAt ?? (needsMealTime(minutes) ? deadline : now),
  };
}

/** A planned dinner's time is fixed, so its vote is cut short rather than run into it. */
export const scheduleVoteFor = (
  { mealAt }: Pick<Vote, 'mealAt'>,
  minutes: number,
  now: number,
) => ({
  mealAt,
  deadline: Math.min(mealAt, scheduleVote({ minutes }, now).deadline),
});

export function mealTimeProblem(
  { minutes, mealAt }: Timing,
  now: number,
): RefusalReason | undefined {
  if (mealAt === undefined) {
    return undefined;
  }
  if (mealAt + FORM_FILLING_TIME < scheduleVote({ minutes }, now).deadline) {
    return 'mealBeforeDeadline';
  }
  return mealAt > now + FURTHEST_MEAL ? 'mealTooFarOff' : undefined;
}

type Occasion = Pick<Vote, 'eventId' | 'dinnerId'>;

/** A group has one open vote, and one more for each planned dinner. */
export const areRivalVotes = (a: Occasion, b: Occasion) =>
  a.dinnerId === b.dinnerId || (a.eventId === null && b.eventId === null);

export const hasOpened = ({ status }: Pick<Vote, 'status'>) =>
  status !== 'building' && status !== 'failed';
