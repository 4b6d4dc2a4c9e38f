import { DAY, HOUR, MINUTE } from '../../../domain';
import { lengthsWithin, suggestLength } from './voteLengths';

test('a planned dinner’s vote is offered no length that ends after the meal', () => {
  expect(lengthsWithin(50 * MINUTE)).toEqual([10, 15, 30, 45]);
});

test.each([
  [12 * MINUTE, 10],
  [5 * HOUR, 120],
  [9 * DAY, 1440],
])(
  'with %i ms to go, a vote of %i minutes is suggested',
  (timeLeft, minutes) => {
    expect(suggestLength(timeLeft)).toBe(minutes);
  },
);
