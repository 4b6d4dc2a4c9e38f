import { range } from 'es-toolkit';
import { freshId, startTestServer } from '../../dev/testing';
import { splitAmong } from '../../dev/testing/fixtures/splitAmong';
import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import { recordsOf } from '../core/database';
import { dissolve } from '../groups/dissolve';
import { forgetPaymentNames } from './paymentNames';

let server, maya, jonas, priya, group, subscription;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  group = await server.group([maya, jonas, priya]);
  subscription = await grantPremium(server, jonas);
});
afterAll(() => server.close());

const stored = async ({ groupId, splitId }) =>
  (await server.db.splits(groupId).doc(splitId).get()).data();
const mark = (key, { uid }, paid = true, by = jonas) =>
  by.call('markShare', { ...key, userId: uid, paid });
const refusal = call =>
  call.then(
    () => 'accepted',
    error => error.reason,
  );
const noNames = { venmo: '', paypal: '' };

test('a split sent twice at once is saved and announced once', async () => {
  const splitId = freshId();
  const [key] = await Promise.all(
    range(2).map(() => splitAmong(group, jonas, {}, splitId)),
  );
  expect((await stored(key)).shares).toEqual([
    { userId: maya.uid, amount: 3666, paid: false },
    { userId: jonas.uid, amount: 3668, paid: true },
    { userId: priya.uid, amount: 3666, paid: false },
  ]);
  const messages = recordsOf(await server.db.messages(group.id).get());
  expect(messages.filter(({ news }) => news.type === 'bill')).toMatchObject([
    { senderId: jonas.uid, news: { splitId } },
  ]);
  expect(await refusal(splitAmong(group, jonas, { total: 500 }, splitId))).toBe(
    'splitAlreadySent',
  );
});

test('a new split needs Premium or Group Premium, and an old one outlives them', async () => {
  expect(await refusal(splitAmong(group, maya))).toBe('premiumNeeded');
  const key = await splitAmong(group, jonas);
  await subscription.lapse();
  expect(await refusal(splitAmong(group, jonas))).toBe('premiumNeeded');
  expect(await refusal(mark(key, maya))).toBe('accepted');
  await grantGroupPremium(server, priya, group);
  expect(await refusal(splitAmong(group, maya))).toBe('accepted');
});

test('a split is among members, has a debtor and holds at most 100 items', async () => {
  const [stranger] = await server.people('Sam');
  const itemised = (count, userIds = [maya.uid]) => ({
    mode: 'itemised',
    items: range(count).map(() => ({ name: '', amount: 100, userIds })),
  });
  const attempt = changes => refusal(splitAmong(group, jonas, changes));
  expect(await refusal(splitAmong(group, stranger))).toBe('notMember');
  expect(await attempt({ userIds: [stranger.uid] })).toBe('sharerLeft');
  expect(await attempt({ userIds: [jonas.uid] })).toBe('nobodyOwes');
  expect(await attempt({ total: 0 })).toBe('badRequest');
  expect(await attempt({ currency: 'XYZ' })).toBe('badRequest');
  expect(await attempt(itemised(1, []))).toBe('badRequest');
  expect(await attempt(itemised(101))).toBe('badRequest');
  expect(await attempt(itemised(100))).toBe('accepted');
});

test('only the payee marks others’ shares, and can take a mark back', async () => {
  const key = await splitAmong(group, jonas);
  expect(await refusal(mark(key, priya, true, maya))).toBe('payeeOnly');
  expect(await refusal(mark(key, jonas, false))).toBe('notFound');
  await Promise.all([mark(key, maya), mark(key, priya)]);
  expect(await stored(key)).toMatchObject({ isSettled: true, openFor: [] });
  await mark(key, priya, false);
  expect(await stored(key)).toMatchObject({
    isSettled: false,
    openFor: [jonas.uid, priya.uid],
  });
});

test('a debtor’s mark reaches the split, and a late repeat of it undoes nothing', async () => {
  const key = await splitAmong(group, jonas);
  const payment = { userId: maya.uid, paid: true, markedBy: maya.uid };
  const deliver = () =>
    server.fire(
      'copyPaidMark',
      { ...key, userId: maya.uid },
      undefined,
      payment,
    );
  await server.db.payments(key).doc(maya.uid).set(payment);
  await deliver();
  expect((await stored(key)).openFor).not.toContain(maya.uid);
  await mark(key, maya, false);
  await deliver();
  expect((await stored(key)).openFor).toContain(maya.uid);
});

test('the creator or the group’s owner deletes a split, with its marks', async () => {
  for (const deleter of [jonas, maya]) {
    const key = await splitAmong(group, jonas);
    await mark(key, priya);
    expect(await refusal(priya.call('deleteSplit', key))).toBe('splitNotYours');
    await deleter.call('deleteSplit', key);
    await deleter.call('deleteSplit', key);
    expect(await stored(key)).toBeUndefined();
    expect((await server.db.payments(key).get()).size).toBe(0);
  }
});

test('new payment names reach every unsettled split, even one reopened later', async () => {
  await jonas.call('savePaymentNames', { venmo: '@old-name', paypal: '' });
  const open = await splitAmong(group, jonas);
  const settled = await splitAmong(group, jonas, { userIds: [maya.uid] });
  await mark(settled, maya);
  expect((await stored(open)).payTo.venmo).toBe('old-name');

  await jonas.call('savePaymentNames', {
    venmo: '',
    paypal: 'https://paypal.me/JonasK',
  });
  const names = { venmo: '', paypal: 'JonasK' };
  expect((await stored(open)).payTo).toEqual(names);
  expect((await stored(settled)).payTo).toEqual(noNames);
  await mark(settled, maya, false);
  expect((await stored(settled)).payTo).toEqual(names);

  await forgetPaymentNames(server, jonas.uid);
  expect((await stored(open)).payTo).toEqual(noNames);
});

test('a leaver’s share remains, but is shut to them until they come back', async () => {
  const key = await splitAmong(group, jonas);
  await priya.call('leaveGroup', { groupId: group.id });
  expect(await stored(key)).toMatchObject({
    openFor: [jonas.uid, maya.uid],
    debtorIds: [maya.uid, priya.uid],
  });
  await priya.call('joinGroup', { code: group.inviteCode });
  expect((await stored(key)).openFor).toContain(priya.uid);
});

test('a deleted group’s splits are shut at once, before they are cleared away', async () => {
  const key = await splitAmong(group, jonas);
  await server.db.transaction(tx => dissolve(server, tx, group));
  expect((await stored(key)).openFor).toEqual([]);
});
