import { MINUTE } from '../core';
import { DINNER_LASTS, hasBegun, isDinnerOver } from '../dinners/attendance';
import { newDinner, type Dinner } from '../dinners/records';
import { occurrenceOn, occurrencesFrom, planDayAt } from './occurrences';
import {
  planDayOf,
  plannedDinnerId,
  type Plan,
  type Schedule,
} from './records';

/** Until then a latecomer still wants directions. */
export const isTimeToPay = (dinner: Pick<Dinner, 'mealAt'>, now: number) =>
  hasBegun(dinner, now - 45 * MINUTE);

/** The next dates that are not over, skipped ones included. */
export const comingDates = (schedule: Schedule, now: number, count: number) =>
  occurrencesFrom(schedule, now - DINNER_LASTS + 1, count);

export const nextAtOf = (schedule: Schedule, now: number) =>
  comingDates(schedule, now, 1)[0] ?? null;

/** When the group next meets for this plan. */
export const nextMeetingAt = (plan: Plan, now: number) =>
  comingDates(plan, now, plan.skippedDays.length + 1).find(
    time => !plan.skippedDays.includes(planDayAt(plan, time)),
  );

/** The skips that still mean something. */
export const comingSkips = (plan: Plan, now: number) =>
  plan.skippedDays.filter(day => {
    const mealAt = occurrenceOn(plan, day);
    return mealAt !== undefined && !isDinnerOver({ mealAt }, now);
  });

function asPlanned(dinner: Dinner, plan: Plan | undefined): Dinner {
  const day = planDayOf(dinner.id)?.day;
  const mealAt = plan && day ? occurrenceOn(plan, day) : undefined;
  if (!plan || !day || mealAt === undefined) {
    return { ...dinner, isSkipped: true, placeId: null };
  }
  const isSkipped = plan.skippedDays.includes(day);
  const placeId = isSkipped ? null : (dinner.ownPlaceId ?? plan.placeId);
  return { ...dinner, mealAt, isSkipped, placeId };
}

/**
 * A stored dinner as its plan now has it. A date that the plan has dropped is skipped and has no place.
 * One that has begun is history, unless it is put back to later that day.
 */
export function followPlan(
  dinner: Dinner,
  plan: Plan | undefined,
  now: number,
) {
  const planned = asPlanned(dinner, plan);
  const isHistory =
    isDinnerOver(dinner, now) ||
    (hasBegun(dinner, now) && hasBegun(planned, now));
  return isHistory ? dinner : planned;
}

/** The dinner of one day of a plan, whether or not it has been stored yet. */
export function dinnerOn(
  plan: Plan,
  day: string,
  stored: Dinner | undefined,
  now: number,
) {
  if (stored) {
    return followPlan(stored, plan, now);
  }
  const mealAt = occurrenceOn(plan, day);
  if (mealAt === undefined) {
    return undefined;
  }
  const { id: eventId, groupId } = plan;
  const id = plannedDinnerId({ eventId, day });
  return asPlanned(newDinner({ id, groupId, eventId, mealAt }), plan);
}
