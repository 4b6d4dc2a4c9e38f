import { isTakingBallots, reasonToClose, stillToVote } from './closing';

const vote = { status: 'open', memberIds: ['maya', 'jonas'], deadline: 100 };
const from = (...userIds) => userIds.map(userId => ({ userId }));

test('a leaver’s ballot does not stand in for a joiner’s', () => {
  expect(stillToVote(vote, from('maya', 'leaver'))).toEqual(['jonas']);
  expect(reasonToClose(vote, from('maya', 'leaver'), 0)).toBeUndefined();
  expect(reasonToClose(vote, from('jonas', 'maya'), 0)).toBe('everyone');
});

test('ballots stop at the very moment that the vote is due', () => {
  expect(isTakingBallots(vote, 99)).toBe(true);
  expect(reasonToClose(vote, [], 99)).toBeUndefined();
  expect(isTakingBallots(vote, 100)).toBe(false);
  expect(reasonToClose(vote, [], 100)).toBe('deadline');
});
