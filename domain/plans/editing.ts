import { z } from 'zod';
import { DAY, textSchema, timeSchema } from '../core';
import type { Group } from '../groups/records';
import { occurrenceOn, onPlanClock, planDayAt } from './occurrences';
import { repeats, type Plan, type Schedule } from './records';

export const MAX_PLAN_TITLE = 60;

export const FURTHEST_PLAN = 2 * 366 * DAY;

export const planFormSchema = (now: number) =>
  z.object({
    title: textSchema(MAX_PLAN_TITLE, 'Give your plan a title'),
    startsAt: timeSchema
      .gt(now, 'That time has passed. Pick a later one.')
      .lte(now + FURTHEST_PLAN, 'Pick a date within the next two years.'),
    repeat: z.enum(repeats),
  });

export type PlanFields = z.infer<ReturnType<typeof planFormSchema>>;

/**
 * An edited plan's first date. The editor shows a series at its next date, and saving that as the first
 * would turn "the 31st" into "the 28th" each February.
 */
export function firstDateAfterEdit(
  plan: Schedule,
  { startsAt, repeat }: Omit<Schedule, 'timeZone'>,
) {
  const before = occurrenceOn(plan, planDayAt(plan, startsAt));
  if (repeat !== plan.repeat || before === undefined) {
    return startsAt;
  }
  if (before === startsAt) {
    return plan.startsAt;
  }
  const first = onPlanClock(plan, plan.startsAt);
  const picked = onPlanClock(plan, startsAt);
  return repeat === 'monthly' && first.date() !== picked.date()
    ? first.set({ hour: picked.hour(), minute: picked.minute() }).valueOf()
    : startsAt;
}

/** The owner too, or the plan of someone who has left would repeat for ever. */
export const canDeletePlan = (
  { authorId }: Pick<Plan, 'authorId'>,
  { ownerId }: Pick<Group, 'ownerId'>,
  userId: string,
) => userId === authorId || userId === ownerId;
