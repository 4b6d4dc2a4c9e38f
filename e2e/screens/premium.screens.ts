import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import { tap } from '../steps/controls';
import { groupRow, openMembers } from '../steps/groups';
import { test } from '../support';
import { shootAt } from '../support/shootAt';

test('Paywall', async ({ server, openPhone }) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya], { name: 'Family', type: 'family' });
  await server.group([maya], { name: 'Work lunch' });
  const crew = await server.group([maya, jonas]);
  const phone = await openPhone(maya, { switchedOn: ['noStore'] });
  const { page } = phone;
  await groupRow(page).waitFor();
  await tap(page, 'New group');
  await shootAt(phone, 'Purchases are unavailable', 'paywall-unavailable');
  await tap(page, 'Close');
  await phone.set('noStore', false);
  await tap(page, 'New group');
  await shootAt(phone, 'Subscribe for', 'paywall');
  await tap(page, 'Close');

  await openMembers(page);
  await page.getByRole('button', { name: 'Group Premium' }).click();
  await shootAt(phone, 'Subscribe for', 'paywall-group');
  await tap(page, 'Close');
  await grantGroupPremium(server, maya, crew);
  await shootAt(phone, 'Paid for by you', 'premium-members');
  await tap(page, 'Back');

  await (await grantPremium(server, maya)).restate({ status: 'grace' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await shootAt(phone, 'didn’t go through', 'premium-profile');
  await page.getByRole('button', { name: /^Premium, / }).click();
  await shootAt(phone, 'You have Premium', 'paywall-subscribed');
});
