import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { parseAmount } from './parseAmount';
import { splitByItems, splitEqually, tipOn } from './shares';

const amounts = shares =>
  Object.fromEntries(shares.map(share => [share.userId, share.amount]));
const bill = { total: 10_000, tipPct: 10, userIds: ['a', 'b', 'c'] };

test('100.00 with 10% among three leaves the odd cents with the creator', () => {
  expect(amounts(splitEqually({ ...bill, creatorId: 'b' }))).toEqual({
    a: 3666,
    b: 3668,
    c: 3666,
  });
});

test('a creator who did not eat passes the odd cents to the first person', () => {
  expect(amounts(splitEqually({ ...bill, creatorId: 'z' }))).toEqual({
    a: 3668,
    b: 3666,
    c: 3666,
  });
});

test('someone listed twice pays once', () => {
  expect(
    splitEqually({ ...bill, userIds: ['a', 'b', 'a'], creatorId: 'a' }),
  ).toEqual([
    { userId: 'a', amount: 5500 },
    { userId: 'b', amount: 5500 },
  ]);
});

test.each([
  [1005, 10, 101],
  [1004, 10, 100],
  [1500, 2.3, 35],
  [1000, 16.15, 162],
  [10_000, 8.875, 888],
  [1e15, 1e-7, 1e6],
  [4_000_000_000_000_004, 12.5, 500_000_000_000_001],
  [999, 0, 0],
  [999, 100, 999],
])('the tip on %i at %d percent rounds half up to %i', (total, tipPct, tip) => {
  expect(tipOn(total, tipPct)).toBe(tip);
});

const items = [
  { amount: 3000, userIds: ['a'] },
  { amount: 1000, userIds: ['b'] },
  { amount: 1000, userIds: ['a', 'b', 'c'] },
];

test('tax and tip follow what each person had', () => {
  expect(
    amounts(splitByItems({ total: 5500, tipPct: 20, items, creatorId: 'c' })),
  ).toEqual({ a: 4400, b: 1760, c: 440 });
});

test('a discount follows what each person had', () => {
  expect(
    amounts(splitByItems({ total: 4000, tipPct: 0, items, creatorId: 'c' })),
  ).toEqual({ a: 2666, b: 1066, c: 268 });
});

test('items are rounded once, not one by one', () => {
  const thirds = range(3).map(() => ({ amount: 100, userIds: bill.userIds }));
  expect(
    amounts(
      splitByItems({ total: 300, tipPct: 0, items: thirds, creatorId: 'a' }),
    ),
  ).toEqual({ a: 100, b: 100, c: 100 });
});

test.each([
  [{ items: [...items, { amount: 1, userIds: [] }] }, /nobody/],
  [{ items: [] }, /at least one item/],
  [{ total: 10.5 }, /whole/],
  [{ total: -1 }, /negative/],
  [{ tipPct: -1 }, /tip/],
  [{ tipPct: NaN }, /tip/],
  [{ total: Number.MAX_SAFE_INTEGER }, /too large/],
])('a bill with %j is refused', (changes, cause) => {
  expect(() =>
    splitByItems({ ...bill, items, creatorId: 'a', ...changes }),
  ).toThrow(cause);
});

describe.each([
  ['JPY', 0],
  ['USD', 2],
  ['KWD', 3],
])('for 1 to 50 people paying in %s', (currency, decimals) => {
  const price = fc
    .oneof(
      fc.integer({ min: 1, max: 99_999 }),
      fc.integer({ min: 1, max: 1e12 }),
    )
    .map(minor =>
      parseAmount((minor / 10 ** decimals).toFixed(decimals), currency),
    );
  const bills = fc.integer({ min: 1, max: 50 }).chain(count => {
    const userIds = range(count).map(String);
    return fc.record({
      total: price,
      basisPoints: fc.integer({ min: 0, max: 10_000 }),
      userIds: fc.constant(userIds),
      creatorId: fc.constantFrom('absent', ...userIds),
      items: fc.array(
        fc.record({
          amount: price,
          userIds: fc.subarray(userIds, { minLength: 1 }),
        }),
        {
          minLength: 1,
          maxLength: 100,
          size: 'max',
        },
      ),
    });
  });
  const forEveryBill = check =>
    fc.assert(
      fc.property(bills, ({ basisPoints, ...made }) => {
        const due =
          (BigInt(made.total) * BigInt(10_000 + basisPoints) + 5000n) / 10_000n;
        check({ ...made, tipPct: basisPoints / 100 }, Number(due));
      }),
      { seed: 7 + decimals, numRuns: 150 },
    );

  test('equal shares sum to the total with tip, and differ only by the remainder', () => {
    forEveryBill((made, due) => {
      const { userIds, creatorId } = made;
      const remainder = due % userIds.length;
      const taker = creatorId === 'absent' ? '0' : creatorId;
      expect(splitEqually(made)).toEqual(
        userIds.map(userId => ({
          userId,
          amount:
            (due - remainder) / userIds.length +
            (userId === taker ? remainder : 0),
        })),
      );
    });
  });

  test('itemised shares sum to the total with tip, and all but one are their part rounded down', () => {
    forEveryBill((made, due) => {
      const shares = splitByItems(made);
      const partOf = id =>
        (due *
          sumBy(made.items, item =>
            item.userIds.includes(id) ? item.amount / item.userIds.length : 0,
          )) /
        sumBy(made.items, item => item.amount);
      const others = shares.filter(
        ({ userId, amount }) => Math.abs(partOf(userId) - amount - 0.5) > 0.51,
      );
      expect(sumBy(shares, share => share.amount)).toBe(due);
      expect(others.length).toBeLessThanOrEqual(1);
    });
  });
});
