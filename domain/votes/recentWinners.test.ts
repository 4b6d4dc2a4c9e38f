import { rememberWinner } from './recentWinners';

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
