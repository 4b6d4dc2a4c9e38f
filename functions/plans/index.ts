import type { Feature } from '../core/feature';
import { copyRsvp } from './copyRsvp';
import { deletePlan } from './deletePlan';
import { setDatePlace } from './setDatePlace';
import { movePlansOn, tendWrittenPlan } from './tendPlan';

export const plans: Feature = {
  actions: [deletePlan, setDatePlace],
  triggers: [tendWrittenPlan, copyRsvp],
  chores: [movePlansOn],
};
