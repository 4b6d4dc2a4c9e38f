import { DAY, HOUR, MINUTE } from '../core';
import { areRivalVotes, mealTimeProblem, scheduleVote } from './starting';

test('a vote of up to two hours is for now, and a longer one for when it ends unless told', () => {
  expect(scheduleVote({ minutes: 120 }, 0)).toEqual({
    deadline: 2 * HOUR,
    mealAt: 0,
  });
  expect(scheduleVote({ minutes: 180 }, 0).mealAt).toBe(3 * HOUR);
  expect(scheduleVote({ minutes: 180, mealAt: DAY }, 0).mealAt).toBe(DAY);
});

test('a meal comes after its vote and within a year', () => {
  const problemAt = mealAt => mealTimeProblem({ minutes: 180, mealAt }, 0);
  expect(problemAt(2 * HOUR)).toBe('mealBeforeDeadline');
  expect(problemAt(3 * HOUR - MINUTE)).toBeUndefined();
  expect(problemAt(400 * DAY)).toBe('mealTooFarOff');
});

test('a group has one open vote, plus one per planned dinner', () => {
  const tonight = { eventId: null, dinnerId: 'v1' };
  const friday = { eventId: 'weekly', dinnerId: 'friday' };
  expect(areRivalVotes(tonight, { ...tonight, dinnerId: 'v2' })).toBe(true);
  expect(areRivalVotes(friday, { ...friday })).toBe(true);
  expect(areRivalVotes(tonight, friday)).toBe(false);
  expect(areRivalVotes(friday, { ...friday, dinnerId: 'next' })).toBe(false);
});
