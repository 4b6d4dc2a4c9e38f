import { inviteAppLink, inviteLink } from '../domain';
import { tap } from './steps/controls';
import {
  codeField,
  expectGroupOpen,
  memberRows,
  openMembers,
} from './steps/groups';
import { finishOnboarding } from './steps/signIn';
import { expect, expectAccessible, test } from './support';

let maya, jonas, group, link;
test.beforeEach(async ({ server }) => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([maya]);
  link = inviteLink(server.linkOrigin, group.inviteCode);
});

test('acceptance 2: someone who enters the code appears in Members for both', async ({
  openPhone,
}) => {
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);
  await openMembers(hers);
  const shown = await hers
    .getByRole('button', { name: 'Copy code' })
    .textContent();

  await tap(his, 'Join by code');
  await codeField(his).pressSequentially(shown.toLowerCase());
  await tap(his, 'Join group');
  await his.getByRole('tab', { name: 'Members' }).click();

  await expect(memberRows(hers)).toHaveText([/Maya \(you\)Owner/, /Jonas/]);
  await expect(memberRows(his)).toHaveText([/MayaOwner/, /Jonas \(you\)/]);
  await expect(
    his.getByRole('button', { name: /New code|Remove/ }),
  ).toHaveCount(0);
  await expectAccessible(hers);
});

test('a wrong code is kept and refused, and the shared message can be pasted over it', async ({
  openPhone,
}) => {
  const hers = await openPhone(maya);
  await openMembers(hers.page);
  await tap(hers.page, 'New code');
  await tap(hers.page, 'Replace the code');
  await expect(
    hers.page.getByRole('button', { name: 'Copy code' }),
  ).not.toHaveText(group.inviteCode);
  await tap(hers.page, 'Share link');
  const [shared] = await hers.log();

  const { page } = await openPhone(jonas, { link });
  await expect(page.getByRole('alert')).toHaveText('Invite not valid');
  await expect(codeField(page)).toHaveValue(group.inviteCode);

  await codeField(page).focus();
  await page.keyboard.insertText(shared.detail);
  await page.keyboard.press('Enter');
  await expectGroupOpen(page);
});

test('an invite link waits through sign-in and onboarding', async ({
  openPhone,
}) => {
  const phone = await openPhone(undefined, { link });
  const { page } = phone;
  await tap(page, 'Continue with Google');
  await finishOnboarding(phone);

  await expect(page.getByText('to join its 1 member')).toBeVisible();
  await tap(page, 'Join group');
  await expectGroupOpen(page);
});

test('an invite opened offline keeps its code for a retry', async ({
  openPhone,
}) => {
  const phone = await openPhone(jonas);
  await tap(phone.page, 'Join by code');
  await phone.setOffline(true);
  await phone.openLink(inviteAppLink(group.inviteCode));
  await expect(codeField(phone.page)).toHaveValue(group.inviteCode);

  await tap(phone.page, 'Join group');
  await expect(
    phone.page.getByText('Try again when you’re connected'),
  ).toBeVisible();

  await phone.setOffline(false);
  await tap(phone.page, 'Retry');
  await expectGroupOpen(phone.page);
});

test('scanning an invite joins at once, and any other QR code is named as such', async ({
  openPhone,
}) => {
  const phone = await openPhone(jonas);
  await tap(phone.page, 'Join by code');
  await tap(phone.page, 'Scan QR');
  await expect(phone.page.getByText('Point at')).toBeVisible();

  await phone.scan('https://trattoria.example/menu');
  await expect(phone.page.getByRole('alert')).toHaveText(
    /isn’t a Tallyfork invite/,
  );

  await phone.scan(link);
  await expectGroupOpen(phone.page);
});

test('with the camera denied, only the code is offered', async ({
  openPhone,
}) => {
  const { page } = await openPhone(jonas, { switchedOn: ['cameraDenied'] });
  await tap(page, 'Join by code');
  await tap(page, 'Scan QR');

  await expect(page.getByText('can’t use the camera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan QR' })).toBeHidden();

  await codeField(page).fill(group.inviteCode);
  await tap(page, 'Join group');
  await expectGroupOpen(page);
});
