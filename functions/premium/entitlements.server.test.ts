import fc from 'fast-check';
import { fakeReceipt, newSubscription } from '../../dev/standIns/receipts';
import { startTestServer } from '../../dev/testing';
import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import { DAY } from '../../domain';
import { recordsOf } from '../core/database';
import { hasPaidFeature } from './requirePaidFeature';

let server, maya, jonas;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const userOf = async ({ uid }) =>
  (await server.db.users().doc(uid).get()).data();
const latest = async ({ id }) =>
  (await server.db.groups().doc(id).get()).data();
const heldBy = async ({ uid }) =>
  recordsOf(await server.db.entitlements().where('userId', '==', uid).get());
const may = async (person, feature, group?) =>
  hasPaidFeature(
    server,
    feature,
    await userOf(person),
    group && (await latest(group)),
  );
const bought = (product, group?) =>
  newSubscription(product, server.now(), group?.id);
const redeem = (person, statement) =>
  person.call('redeemReceipt', { receipt: fakeReceipt(statement) });
const notify = async receipt =>
  (
    await fetch(`${server.origin}/billing/notices`, {
      method: 'POST',
      body: new URLSearchParams({ receipt }),
    })
  ).status;
const refusalsAmong = async calls =>
  (await Promise.allSettled(calls)).flatMap(call => call.reason?.reason ?? []);

test('Premium lasts until its receipt says, with no word from the store', async () => {
  const month = bought('premium_m');
  expect(await redeem(maya, month)).toEqual({ isInForce: true });
  expect(await may(maya, 'picks')).toBe(true);

  server.clock.set(month.expiresAt);
  expect(await may(maya, 'picks')).toBe(false);
  expect(await redeem(maya, month)).toEqual({ isInForce: false });
});

test('grace counts as active, and a lapse ends it at once', async () => {
  const year = await grantPremium(server, maya);
  server.clock.set(year.expiresAt + DAY);
  const expiresAt = year.expiresAt + 16 * DAY;

  await year.restate({ status: 'grace', expiresAt });
  expect(await may(maya, 'moreGroups')).toBe(true);
  await year.restate({ status: 'expired', expiresAt });
  expect(await may(maya, 'moreGroups')).toBe(false);
});

test('renewals and lapses end the same, twice over and in any order', () => {
  const history = [
    { status: 'active', days: 30 },
    { status: 'active', days: 60 },
    { status: 'grace', days: 76 },
    { status: 'expired', days: 76 },
    { status: 'active', days: 70 },
  ];
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(history.length - 1), { minLength: 2, maxLength: 6 }),
      async arrivals => {
        const buyer = await server.person();
        const first = bought('premium_m');
        const statements = history.map(({ status, days }, step) => ({
          ...first,
          status,
          statedAt: first.statedAt + step,
          expiresAt: first.statedAt + days * DAY,
        }));
        for (const step of arrivals) {
          await redeem(buyer, statements[step]);
        }

        const { status, expiresAt } = statements[Math.max(...arrivals)];
        expect(await heldBy(buyer)).toMatchObject([{ status, expiresAt }]);
        expect((await userOf(buyer)).premiumUntil).toBe(
          status === 'expired' ? null : expiresAt,
        );
      },
    ),
    { seed: 6, numRuns: 12, examples: [[[3, 0, 1]], [[1, 1, 0]]] },
  );
});

test('one subscription’s lapse leaves another standing', async () => {
  const month = bought('premium_m');
  await redeem(maya, month);
  await (await grantPremium(server, maya)).lapse();
  expect((await userOf(maya)).premiumUntil).toBe(month.expiresAt);
});

test('a receipt serves one account, even when two send it at once', async () => {
  const month = bought('premium_m');
  expect(
    await refusalsAmong([redeem(maya, month), redeem(jonas, month)]),
  ).toEqual(['receiptUsed']);
  expect(await may(maya, 'picks')).toBe(!(await may(jonas, 'picks')));
});

test('a receipt that the verifier doubts, or that misnames its group, gives nothing', async () => {
  const group = await server.group([jonas]);
  expect(
    await refusalsAmong([
      maya.call('redeemReceipt', { receipt: 'premium please' }),
      redeem(maya, bought('group_m')),
      redeem(maya, bought('premium_m', group)),
      redeem(maya, bought('group_m', group)),
    ]),
  ).toEqual([...Array(3).fill('receiptNotValid'), 'notMember']);
  expect(await heldBy(maya)).toEqual([]);
});

test('Group Premium names its payer, covers every member and is not personal Premium', async () => {
  const group = await server.group([maya, jonas]);
  const { expiresAt } = await grantGroupPremium(server, jonas, group);

  expect(await latest(group)).toMatchObject({
    groupPremiumUntil: expiresAt,
    groupPremiumPayerId: jonas.uid,
  });
  expect(await may(maya, 'splits', group)).toBe(true);
  expect(await may(maya, 'picks')).toBe(true);
  expect(await may(jonas, 'moreGroups')).toBe(false);
});

test('a group cannot buy Group Premium twice, even at once', async () => {
  const group = await server.group([maya, jonas]);
  expect(
    await refusalsAmong(
      [maya, jonas].map(payer => grantGroupPremium(server, payer, group)),
    ),
  ).toEqual(['groupHasPremium']);
});

test('a former payer’s late lapse does not end the next payer’s term', async () => {
  const group = await server.group([maya, jonas]);
  const hers = await grantGroupPremium(server, maya, group);
  await hers.lapse();
  await grantGroupPremium(server, jonas, group);
  await hers.lapse();
  expect((await latest(group)).groupPremiumPayerId).toBe(jonas.uid);
});

test('renewals reach a group that the payer has left, and revive no deleted one', async () => {
  const group = await server.group([maya, jonas]);
  const his = await grantGroupPremium(server, jonas, group);
  const expiresAt = his.expiresAt + DAY;
  await jonas.call('leaveGroup', { groupId: group.id });
  await his.restate({ expiresAt });
  expect((await latest(group)).groupPremiumUntil).toBe(expiresAt);

  await maya.call('deleteGroup', { groupId: group.id });
  await his.restate({ expiresAt });
  expect(await latest(group)).toBeUndefined();
});

test('a member’s Premium opens insights in groups joined before and after, until it ends', async () => {
  await grantGroupPremium(server, maya, await server.group([maya]));
  const before = await server.group([maya, jonas]);
  const his = await grantPremium(server, jonas);
  const after = await server.group([maya, jonas]);
  const insights = () =>
    Promise.all([before, after].map(group => may(maya, 'insights', group)));

  expect(await insights()).toEqual([true, true]);
  await his.lapse();
  expect(await insights()).toEqual([false, false]);
});

test('the store’s own notices change only subscriptions that an account holds', async () => {
  const month = bought('premium_m');
  const refund = fakeReceipt({
    ...month,
    status: 'expired',
    statedAt: month.statedAt + 1,
  });
  expect(await notify('forged')).toBe(400);
  expect(await notify(refund)).toBe(400);

  await redeem(maya, month);
  expect(await notify(refund)).toBe(200);
  expect(await may(maya, 'picks')).toBe(false);
});
