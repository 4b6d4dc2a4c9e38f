import { compact } from 'es-toolkit';
import { nextMeetingAt, type Group, type Plan } from '../../domain';

/** What a group's row tells: its next meal, with the place if a vote has picked it, or else its last winner. */
export function outlookOf(
  { recentWinners }: Pick<Group, 'recentWinners'>,
  plans: Plan[] | undefined,
  now: number,
): { nextAt?: number; placeId?: string } {
  if (!plans) {
    return {};
  }
  const nextAt = Math.min(
    ...compact(plans.map(plan => nextMeetingAt(plan, now))),
    ...recentWinners.map(({ mealAt }) => mealAt).filter(at => at > now),
  );
  if (nextAt === Infinity) {
    return { placeId: recentWinners[0]?.placeId };
  }
  const winner = recentWinners.find(({ mealAt }) => mealAt === nextAt);
  return { nextAt, placeId: winner?.placeId };
}
