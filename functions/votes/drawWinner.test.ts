import { countBy, range, sumBy } from 'es-toolkit';
import { drawWinner } from './drawWinner';

const DRAWS = 100_000;
// A secure source takes no seed. A fair one exceeds this less than once in a billion runs.
const CHI_SQUARE_LIMIT = 62;

test.each([2, 3, 7, 10])('Settle It is uniform among %i places', size => {
  const candidates = range(size).map(n => `place-${n}`);
  const wins = countBy(range(DRAWS), () => drawWinner(candidates));
  const fair = DRAWS / size;

  expect(Object.keys(wins).sort()).toEqual(candidates);
  expect(sumBy(candidates, id => (wins[id] - fair) ** 2 / fair)).toBeLessThan(
    CHI_SQUARE_LIMIT,
  );
});
