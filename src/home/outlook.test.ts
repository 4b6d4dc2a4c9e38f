import { DAY } from '../../domain';
import { outlookOf } from './outlook';

const won = day => ({ recentWinners: [{ placeId: 'p', mealAt: day * DAY }] });
const plan = day => ({
  startsAt: day * DAY,
  timeZone: 'UTC',
  repeat: 'none',
  skippedDays: [],
});

test.each([
  ['the last winner', won(-1), [], { placeId: 'p' }],
  ['a plan before a past winner', won(-1), [plan(1)], { nextAt: DAY }],
  ['a plan with its winner', won(1), [plan(1)], { nextAt: DAY, placeId: 'p' }],
  ['no later date’s winner', won(2), [plan(1)], { nextAt: DAY }],
  ['an unplanned meal', won(1), [plan(2)], { nextAt: DAY, placeId: 'p' }],
])('a group’s row tells of %s', (_what, group, plans, outlook) => {
  expect(outlookOf(group, plans, 0)).toEqual(outlook);
});
