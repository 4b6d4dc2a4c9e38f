import { minBy } from 'es-toolkit';
import { HOUR, type Group } from '../../domain';

const SHOWN_BEFORE = 12 * HOUR;
/** Long enough to get there, eat and split the bill. */
const SHOWN_AFTER = 3 * HOUR;

/** The winner whose meal is closest to now, in any of the groups. */
export const nextTable = (groups: Group[], now: number) =>
  minBy(
    groups
      .flatMap(group =>
        group.recentWinners.map(winner => ({ ...winner, group })),
      )
      .filter(
        ({ mealAt }) =>
          now > mealAt - SHOWN_BEFORE && now < mealAt + SHOWN_AFTER,
      ),
    ({ mealAt }) => Math.abs(mealAt - now),
  );

export type Table = NonNullable<ReturnType<typeof nextTable>>;
