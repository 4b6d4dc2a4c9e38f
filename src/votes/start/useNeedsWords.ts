import { describeNeeds, type PlanDay } from '../../../domain';
import { useAnswer } from '../../store';

/** "Looking out for 1 vegan and a shellfish allergy". The server does so whether or not the counts have loaded. */
export function useNeedsWords(groupId: string, date?: PlanDay) {
  const { data } = useAnswer('readGroupNeeds', { groupId, date });
  const needs = data
    ? describeNeeds(data.needs)
    : 'everyone’s diets and allergies';
  return needs
    ? `Looking out for ${needs}`
    : 'Nobody has listed a diet or an allergy';
}
