import { minBy } from 'es-toolkit';
import { HOUR, type Group } from '../../domain';

const SHOWN_BEFORE = 12 * HOUR;
/** Long enough to get there, eat and split the bill, or to hear of a result. */
const SHOWN_AFTER = 3 * HOUR;

function tablesOf(group: Group, now: number) {
  // A winner has no time of its own, but it changes its group.
  const isLatestNews = now < (group.updatedAt ?? -Infinity) + SHOWN_AFTER;
  return group.recentWinners
    .filter(
      ({ mealAt }, age) =>
        now < mealAt + SHOWN_AFTER &&
        (now > mealAt - SHOWN_BEFORE || (age === 0 && isLatestNews)),
    )
    .map(winner => ({ ...winner, group }));
}

/** Of the winners that are fresh or about to be eaten at, the one whose meal is closest to now. */
export const nextTable = (groups: Group[], now: number) =>
  minBy(
    groups.flatMap(group => tablesOf(group, now)),
    ({ mealAt }) => Math.abs(mealAt - now),
  );

export type Table = NonNullable<ReturnType<typeof nextTable>>;
