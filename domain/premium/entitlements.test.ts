import { longestInForce, yearlySaving } from './entitlements';

test('of several subscriptions, the longest that is active or in grace counts', () => {
  const inGrace = { status: 'grace', expiresAt: 30 };
  const held = [
    { status: 'active', expiresAt: 20 },
    inGrace,
    { status: 'expired', expiresAt: 40 },
  ];
  expect(longestInForce(held, 10)).toBe(inGrace);
  expect(longestInForce(held, 30)).toBeUndefined();
});

test.each([
  [399, 2999, 37],
  [100, 600, 50],
  [100, 601, 49],
  [100, 1300, 0],
])('%i a month against %i a year saves %i percent', (month, year, saving) => {
  expect(yearlySaving(month, year)).toBe(saving);
});
