import { suggestMealTime } from './mealTimes';

const at = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();

test.each([
  ['in the afternoon', at(8, 14, 10), at(8, 19)],
  ['during dinner time', at(8, 20, 10), at(8, 20, 30)],
  ['late at night', at(8, 22, 40), at(9, 19)],
  ['just before midnight', at(8, 23, 50), at(9, 19)],
])(
  'a vote that ends %s suggests the first dinner after it',
  (_when, deadline, meal) => {
    expect(suggestMealTime(deadline)).toBe(meal);
  },
);
