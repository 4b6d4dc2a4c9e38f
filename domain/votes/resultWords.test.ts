import { barLength, namesOf, whyItWon } from './resultWords';

const vote = {
  mode: 'swipe',
  placeIds: ['a', 'b', 'c'],
  winnerPlaceId: 'a',
  passedOver: [],
  draw: null,
};
const countOf = (a, b, ballotCount, tieBreak = null) => ({
  standings: [
    { placeId: 'a', score: a },
    { placeId: 'b', score: b },
  ],
  ballotCount,
  tieBreak,
});
const drawOf = (placeId, ...candidates) => ({ placeId, candidates });

test.each([
  ['2 of 3 said yes', {}, countOf(2 / 3, 0, 3)],
  ['2 points from 1 ballot', { mode: 'rank' }, countOf(2, 1, 1)],
  [
    '1 of 2 said yes. Won the tie: higher rating',
    {},
    countOf(0.5, 0.5, 2, 'rating'),
  ],
  [
    '1 of 2 said yes. Won the draw',
    { winnerPlaceId: 'b', draw: drawOf('b', 'a', 'b') },
    countOf(0.5, 0.5, 2, 'rating'),
  ],
  ['2 of 2 said yes', { draw: drawOf('a', 'a') }, countOf(1, 0, 2)],
  [
    '1 of 2 said yes. The first pick had no table',
    { winnerPlaceId: 'b', passedOver: ['a'], draw: drawOf('a', 'a', 'b') },
    countOf(0.5, 0.5, 2, 'rating'),
  ],
  ['Nobody voted. Won the tie: higher rating', {}, countOf(0, 0, 0, 'rating')],
  [
    'Nobody said yes. Won the tie: same rating, but nearer',
    {},
    countOf(0, 0, 2, 'distance'),
  ],
])('a winner is explained as "%s"', (words, changes, count) => {
  const { support, decider } = whyItWon({ ...vote, ...changes }, count);
  expect(decider ? `${support}. ${decider}` : support).toBe(words);
});

test('a ranked place fills its bar only when everyone put it first', () => {
  const ranked = { ...vote, mode: 'rank' };
  expect(barLength(ranked, 4, 2)).toBe(1);
  expect(barLength(ranked, 3, 2)).toBe(0.75);
  expect(barLength(ranked, 0, 0)).toBe(0);
});

test.each([
  [['Maya'], 'Maya'],
  [['Maya', 'me'], 'You and Maya'],
  [['Maya', 'Sam', 'gone'], 'Maya, Sam and Former member'],
  [['Maya', 'Sam', 'gone', 'me'], 'You, Maya and 2 others'],
])('%j are listed as "%s"', (userIds, words) => {
  const members = {
    Maya: { displayName: 'Maya' },
    Sam: { displayName: 'Sam' },
  };
  expect(namesOf({ members }, userIds, { id: 'me', called: 'You' })).toBe(
    words,
  );
});
