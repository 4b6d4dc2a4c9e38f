import { turnWords } from './turnWords';

const vote = { votedCount: 3, memberCount: 5, mine: 'none', isTimeUp: false };

test.each([
  [{}, '3 of 5 have voted. Your turn.'],
  [{ votedCount: 0 }, 'No votes yet. Your turn.'],
  [{ votedCount: 1, mine: 'counted' }, '1 of 5 has voted. Yours is in.'],
  [{ isTimeUp: true }, 'Time’s up. The result is on its way.'],
])('an open vote with %j reads "%s"', (changes, words) => {
  expect(turnWords({ ...vote, ...changes })).toBe(words);
});

test('a queued ballot is never passed off as counted, even once time is up', () => {
  expect(turnWords({ ...vote, mine: 'queued', isTimeUp: true })).toMatch(
    /^Not counted yet/,
  );
});
