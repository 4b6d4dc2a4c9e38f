import { DAY, HOUR } from '../core';
import { currentWinners, rememberWinner } from './recentWinners';

const group = {
  recentWinners: [3, 2, 1].map(n => ({ voteId: `v${n}`, placeId: `p${n}` })),
};
const placesAfter = vote =>
  rememberWinner(group, vote, 'new').map(({ placeId }) => placeId);

test('a group remembers its last three winners, newest first', () => {
  expect(placesAfter({ id: 'v4', winnerPlaceId: null })).toEqual([
    'new',
    'p3',
    'p2',
  ]);
});

test('a changed winner replaces the one that it follows', () => {
  expect(placesAfter({ id: 'v2', winnerPlaceId: 'p2' })).toEqual([
    'p3',
    'new',
    'p1',
  ]);
  expect(placesAfter({ id: 'v0', winnerPlaceId: 'p0' })).toEqual([
    'p3',
    'p2',
    'p1',
  ]);
});

test('a winner is current until its meal is over or is voted on again', () => {
  const recentWinners = [
    { voteId: 'second try', mealAt: DAY },
    { voteId: 'first try', mealAt: DAY - HOUR },
    { voteId: 'yesterday', mealAt: 0 },
  ];
  expect(currentWinners({ recentWinners }, DAY)).toEqual([recentWinners[0]]);
});
