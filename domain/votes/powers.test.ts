import { HOUR, MINUTE } from '../core';
import { canClose, canSettle, canSwitch, runnerUpOf } from './powers';

const group = { ownerId: 'owner', memberIds: ['owner', 'starter', 'member'] };
const open = {
  starterId: 'starter',
  status: 'open',
  placeIds: ['a', 'b', 'c'],
  result: null,
  draw: null,
  winnerPlaceId: null,
  passedOver: [],
};
const closedWith = (...scores) => ({
  ...open,
  status: 'closed',
  winnerPlaceId: 'a',
  result: {
    standings: scores.map((score, i) => ({ placeId: open.placeIds[i], score })),
    ballotCount: 2,
    closedAt: 0,
  },
});
const tied = closedWith(1, 1, 0);
const whoMay = (power, state) =>
  group.memberIds.filter(id => power({ group, now: 0, ...state }, id));

test.each([
  ['closes', canClose, open],
  ['settles', canSettle, open],
  ['switches', canSwitch, tied],
])(
  'only the starter %s, or the owner once the starter has left',
  (_, power, vote) => {
    const without = { ...group, memberIds: ['owner', 'member'] };
    expect(whoMay(power, { vote })).toEqual(['starter']);
    expect(whoMay(power, { vote, group: without })).toEqual(['owner']);
  },
);

test('a tied close can be settled for ten minutes', () => {
  expect(whoMay(canSettle, { vote: tied, now: 10 * MINUTE - 1 })).toEqual([
    'starter',
  ]);
  expect(whoMay(canSettle, { vote: tied, now: 10 * MINUTE })).toEqual([]);
});

test.each([
  ['had a clear winner', { vote: closedWith(1, 0.5, 0.5) }],
  [
    'has someone on the way',
    { vote: tied, dinner: { onTheWay: { member: 0 } } },
  ],
  ['was drawn already', { vote: { ...tied, status: 'settled', draw: {} } }],
  [
    'tied only with a place that had no table',
    { vote: { ...tied, passedOver: ['a'] } },
  ],
])('a closed vote cannot be settled if it %s', (_, state) => {
  expect(whoMay(canSettle, state)).toEqual([]);
});

test('the runner-up is the best place that has not had its turn', () => {
  const drawn = { ...tied, winnerPlaceId: 'b' };
  expect(runnerUpOf(tied)).toBe('b');
  expect(runnerUpOf(drawn)).toBe('a');
  expect(runnerUpOf({ ...drawn, passedOver: ['a'] })).toBe('c');
  expect(runnerUpOf({ ...drawn, passedOver: ['a', 'c'] })).toBeUndefined();
});

test('the winner of a dinner that is over cannot be switched', () => {
  const state = { vote: tied, dinner: { mealAt: 0 }, now: 6 * HOUR };
  expect(whoMay(canSwitch, state)).toEqual([]);
});
