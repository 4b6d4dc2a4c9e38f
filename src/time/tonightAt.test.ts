import { tonightAt } from './mealTimes';

const at = (hour, minute = 0) => new Date(2027, 0, 8, hour, minute).getTime();

test.each([
  ['the morning', at(9, 10), at(19)],
  ['the evening', at(20, 5), at(20, 30)],
  ['the last minutes of the day', at(23, 50), at(24)],
  ['the small hours', at(1, 10), at(1, 30)],
])('in %s, tonight is the nearest dinner still to come', (_when, now, meal) => {
  expect(tonightAt(now)).toBe(meal);
});
