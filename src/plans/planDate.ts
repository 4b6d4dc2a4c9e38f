import type { Dinner, Plan } from '../../domain';

/** One date of a plan, as this phone knows it. */
export interface PlanDate {
  plan: Plan;
  day: string;
  dinner: Dinner;
}

export const dateKeyOf = ({ plan, day }: PlanDate) => ({
  groupId: plan.groupId,
  eventId: plan.id,
  day,
});
