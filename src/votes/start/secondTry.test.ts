import { HOUR, plannedDinnerId } from '../../../domain';
import { secondTry } from './secondTry';

const groupId = 'crew';
const date = { eventId: 'supper', day: '2027-01-22' };
const mealAt = Date.parse('2027-01-22T19:00Z');
const planned = { groupId, mealAt, dinnerId: plannedDinnerId(date) };

test('a second vote for a planned dinner is for the same date', () => {
  expect(secondTry(planned, mealAt - HOUR)).toEqual({ groupId, date, mealAt });
});

test.each([
  ['once the planned meal has begun', planned, mealAt],
  ['after an ordinary vote', { ...planned, dinnerId: 'vote' }, mealAt - HOUR],
])('a second vote is about eating now %s', (_when, vote, now) => {
  expect(secondTry(vote, now)).toEqual({ groupId });
});
