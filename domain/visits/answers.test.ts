import {
  answerFormSchema,
  answersOf,
  costLimitIn,
  noAnswers,
  summariseTotals,
} from '.';
import { currencies } from '../bills';

const read = (cost, currency = 'USD') =>
  answerFormSchema.safeParse({ busy: null, noise: null, cost, currency });

test.each(['25', '$25', '25,00', ' 25.00 ', '25 usd'])(
  'a cost typed as "%s" is 25 dollars',
  cost => {
    expect(read(cost).data).toEqual({
      ...noAnswers,
      costPerPerson: 2500,
      currency: 'USD',
    });
  },
);

test('a blank cost is skipped, and keeps no currency', () => {
  expect(read('  ').data).toEqual(noAnswers);
});

test.each([
  ['-25', 'The amount can’t be negative'],
  ['2000.01', 'That’s too much for one person. Keep it to $2,000'],
])('a cost of %s is refused beside its field', (cost, message) => {
  expect(read(cost).error.issues).toMatchObject([{ path: ['cost'], message }]);
});

test('what is absurd depends on the currency', () => {
  expect(read('2000').success).toBe(true);
  expect(read('450000', 'VND').data.costPerPerson).toBe(450000);
  expect(read('450000', 'JPY').success).toBe(false);
});

test('every currency on offer has a limit', () => {
  expect(currencies.filter(({ code }) => costLimitIn(code) === 0)).toEqual([]);
});

test.each([
  [200001, 'USD'],
  [100, 'ZZZ'],
])('a stored cost of %d %s is not passed on', (costPerPerson, currency) => {
  expect(
    answersOf({ busy: 'quiet', noise: 1, costPerPerson, currency }),
  ).toEqual({
    ...noAnswers,
    busy: 'quiet',
    noise: 1,
  });
});

test('totals give the level nearest the mean, and an average for each currency', () => {
  expect(
    summariseTotals({
      answerCount: 4,
      busy: { quiet: 2, packed: 2 },
      noise: { 1: 0 },
      costs: {
        EUR: { sum: 1800, count: 1 },
        GBP: { sum: 0, count: 0 },
        USD: { sum: 8000, count: 3 },
      },
    }),
  ).toEqual({
    answerCount: 4,
    busy: 'moderate',
    noise: null,
    costs: [
      { currency: 'USD', count: 3, average: 2667 },
      { currency: 'EUR', count: 1, average: 1800 },
    ],
  });
});
