import { fakeReceipt, newSubscription } from '../dev/standIns/receipts';
import { openChat } from './steps/chat';
import { choose, field, tap } from './steps/controls';
import { expectGroupOpen, groupRow, nameField } from './steps/groups';
import { paywall, startPoll, subscribe } from './steps/premium';
import { expect, expectAccessible, test } from './support';

const openProfile = page => page.getByRole('tab', { name: 'Profile' }).click();
const premiumRow = page => page.getByRole('button', { name: /^Premium, / });

test('acceptance 1: a fourth group meets the paywall and is not created, until Premium is bought', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  for (const name of ['Family', 'Work lunch', 'Thursday Crew']) {
    await server.group([maya], { name });
  }
  const owned = server.db.groups().where('ownerId', '==', maya.uid);
  const phone = await openPhone(maya, { switchedOn: ['noStore'] });
  const { page } = phone;
  await expect(groupRow(page)).toBeVisible();

  await tap(page, 'New group');
  await expect(paywall(page)).toContainText('You already own 3 groups');
  await expect(paywall(page)).toContainText('Purchases are unavailable');
  await tap(page, 'Close');
  await expect(paywall(page)).toBeHidden();
  await expect(nameField(page)).toBeHidden();
  expect((await owned.get()).size).toBe(3);

  await phone.set('noStore', false);
  await phone.set('storeFails', true);
  await tap(page, 'New group');
  await choose(page, 'Group Premium');
  await expect(paywall(page)).toContainText('Only Premium lifts your limit');
  await choose(page, 'Premium');
  await expect(page.getByRole('radio', { name: 'Save 37%' })).toBeChecked();
  await choose(page, /^Monthly/);
  await tap(page, 'Subscribe for $3.99 a month');
  await expect(paywall(page)).toContainText('The store couldn’t finish');
  await expectAccessible(page);

  await phone.set('storeFails', false);
  await subscribe(page);
  await nameField(page).fill('Book club');
  await tap(page, 'Create group');
  await expectGroupOpen(page, 'Book club');
  expect((await owned.get()).size).toBe(4);
});

test('buying Group Premium carries on to the poll, for a friend at the paywall too', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya], { name: 'Family' });
  await server.group([maya, jonas]);
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);
  for (const page of [hers, his]) {
    await openChat(page);
    await startPoll(page);
    await expect(paywall(page)).toContainText('Posting a poll takes Premium');
  }

  await choose(hers, 'Group Premium');
  await choose(hers, 'Family');
  await expect(paywall(hers)).toContainText('This won’t cover Thursday Crew');
  await choose(hers, 'Thursday Crew');
  await subscribe(hers);
  await expect(field(hers, 'Question')).toBeVisible();
  await expect(field(his, 'Question')).toBeVisible();

  await tap(his, 'Close');
  await his.getByRole('tab', { name: 'Members' }).click();
  await expect(his.getByText(/^Paid for by Maya until \d/)).toBeVisible();
  await tap(his, 'Back');
  await openProfile(his);
  await premiumRow(his).click();
  await choose(his, 'Group Premium');
  await expect(paywall(his)).toContainText('Thursday Crew has Group Premium');
  await expect(paywall(his)).not.toContainText('Subscribe');
});

test('a purchase is never lost: it outlasts a restart, is restored, and follows the store’s news', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  const held = server.db.entitlements().where('userId', '==', maya.uid);
  const phone = await openPhone(maya);
  const { page } = phone;
  await openProfile(page);
  await premiumRow(page).click();
  await tap(page, 'Restore purchases');
  await expect(paywall(page)).toContainText('no live subscription');

  await page.route('**/api', route => route.abort());
  await tap(page, 'Subscribe for $29.99 a year');
  await expect(paywall(page)).toContainText('Your purchase is safe');
  await expect(paywall(page)).not.toContainText('Subscribe');
  await page.unroute('**/api');
  await phone.restart();
  await openProfile(page);
  await expect(premiumRow(page)).toContainText('Yearly, until');

  // As if the server had never heard of it.
  await (await held.get()).docs[0].ref.delete();
  await server.db.users().doc(maya.uid).update({ premiumUntil: null });
  await expect(premiumRow(page)).not.toContainText('Yearly');
  const month = newSubscription('premium_m', Date.now());
  await phone.send('receipt', fakeReceipt({ ...month, status: 'grace' }));
  await expect(premiumRow(page)).toContainText('didn’t go through');
  await phone.send(
    'receipt',
    fakeReceipt({ ...month, status: 'expired', statedAt: month.statedAt + 1 }),
  );
  await expect(premiumRow(page)).toContainText('Ended');

  await premiumRow(page).click();
  await tap(page, 'Restore purchases');
  await expect(paywall(page)).toBeHidden();
  await expect(premiumRow(page)).toContainText('Yearly, until');
});
