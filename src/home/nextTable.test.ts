import { HOUR } from '../../domain';
import { nextTable } from './nextTable';

const eatingIn = hours => ({ recentWinners: [{ mealAt: hours * HOUR }] });

test.each([
  [[-1], -1],
  [[5, -2, 1], 1],
  [[-30, 11], 11],
])('of meals %j hours away, Home leads to the one at %i', (meals, shown) => {
  expect(nextTable(meals.map(eatingIn), 0).mealAt).toBe(shown * HOUR);
});

test('a meal that is over, or is not until tomorrow, stays off Home', () => {
  expect(nextTable([-4, 24].map(eatingIn), 0)).toBeUndefined();
});

test('tomorrow’s winner shows while it is news', () => {
  const decided = [{ ...eatingIn(24), updatedAt: 0 }];
  expect(nextTable(decided, HOUR).mealAt).toBe(24 * HOUR);
  expect(nextTable(decided, 4 * HOUR)).toBeUndefined();
});
