import { howItWon } from './howItWon';

test.each([
  ['2 of 3 said yes', {}, 2 / 3, 3],
  ['Nobody said yes', {}, 0, 3],
  ['Nobody voted', { mode: 'rank' }, 0, 0],
  ['Ranked first', { mode: 'rank' }, 5, 3],
  ['Won the draw', { draw: { candidates: ['a', 'b'] } }, 1, 3],
  ['3 of 3 said yes', { draw: { candidates: ['a'] } }, 1, 3],
  ['The runner-up', { passedOver: ['b'] }, 1, 3],
])('a past vote is summed up as "%s"', (words, changes, score, ballotCount) => {
  const past = {
    mode: 'swipe',
    status: 'closed',
    winnerPlaceId: 'a',
    passedOver: [],
    ...changes,
  };
  const standings = [{ placeId: 'a', score }];
  expect(howItWon(past, { standings, ballotCount })).toBe(words);
});
