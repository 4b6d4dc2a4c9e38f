import { groupBy, meanBy, orderBy } from 'es-toolkit';
import type { Dinner } from '../dinners/records';
import { cuisines, type Cuisine } from '../places/cuisines';
import type { Palate } from './learnPalate';

/** Costs per person in one currency, in minor units. */
export interface Spending {
  currency: string;
  /** Each dinner counts once, however many answered. */
  average: number;
  /** Oldest first. */
  dinners: { id: string; mealAt: number; average: number }[];
}

export interface Insights {
  /** Most liked first. */
  cuisines: { cuisine: Cuisine; fans: number }[];
  /** The currency of the most dinners first. */
  spending: Spending[];
  voteCount: number;
}

export const fansByCuisine = (palates: Palate[]) =>
  orderBy(
    cuisines.map(cuisine => ({
      cuisine,
      fans: palates.filter(({ liked }) => liked.includes(cuisine)).length,
    })),
    ['fans'],
    ['desc'],
  ).filter(({ fans }) => fans > 0);

export function spendingAt(
  dinners: Pick<Dinner, 'id' | 'mealAt' | 'diners'>[],
): Spending[] {
  const costs = orderBy(dinners, ['mealAt'], ['asc']).flatMap(
    ({ id, mealAt, diners }) => {
      const answers = Object.values(diners).flatMap(
        ({ costPerPerson, currency }) =>
          currency && costPerPerson !== null
            ? [{ costPerPerson, currency }]
            : [],
      );
      return Object.entries(groupBy(answers, answer => answer.currency)).map(
        ([currency, same]) => ({
          currency,
          dinner: {
            id,
            mealAt,
            average: Math.round(meanBy(same, answer => answer.costPerPerson)),
          },
        }),
      );
    },
  );
  const spending = Object.entries(groupBy(costs, cost => cost.currency)).map(
    ([currency, same]) => ({
      currency,
      average: Math.round(meanBy(same, ({ dinner }) => dinner.average)),
      dinners: same.map(({ dinner }) => dinner),
    }),
  );
  return orderBy(spending, [each => each.dinners.length], ['desc']);
}
