import { mayUse } from './access';

const now = 1000;
const free = { premiumUntil: null };
const paying = { premiumUntil: now + 1 };
const lapsed = { premiumUntil: now };
const plain = { groupPremiumUntil: null, members: { a: free, b: lapsed } };
const covered = { ...plain, groupPremiumUntil: now + 1 };
const ended = { ...plain, groupPremiumUntil: now };
const withSubscriber = { ...plain, members: { a: free, b: paying } };

const everything = ['moreGroups', 'polls', 'splits', 'picks', 'insights'];

test.each([
  ['a free account has nothing', { user: free, group: plain }, []],
  ['Premium has everything', { user: paying, group: plain }, everything],
  ['Premium ends on the dot', { user: lapsed, group: plain }, []],
  [
    'Group Premium gives everything but more groups',
    { user: free, group: covered },
    ['polls', 'splits', 'picks', 'insights'],
  ],
  [
    'Group Premium ends on the dot',
    { user: free, group: ended, myGroups: [ended] },
    [],
  ],
  [
    'only personal picks follow Group Premium out of its group',
    { user: free, group: plain, myGroups: [plain, covered] },
    ['picks'],
  ],
  [
    'a friend’s Premium gives a free account nothing',
    { user: free, group: withSubscriber },
    [],
  ],
  [
    'a Premium member opens the group’s insights to whoever has picks',
    { user: free, group: withSubscriber, myGroups: [covered] },
    ['picks', 'insights'],
  ],
])('%s', (_rule, access, features) => {
  expect(
    everything.filter(feature => mayUse(feature, { ...access, now })),
  ).toEqual(features);
});
