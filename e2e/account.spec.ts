import { freshEmail } from '../dev/testing';
import { HOUR, refusals } from '../domain';
import { linkGoogle, openSecurity, signUpWithApple } from './steps/account';
import { button, tap } from './steps/controls';
import { answerProviderAs, linkMailedTo, submitEmail } from './steps/signIn';
import { expect, test } from './support';

test.use({ ownServer: true });

test('acceptance 9: Remove is disabled for someone with only Apple, until they link another way', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await signUpWithApple(phone);
  await openSecurity(phone);
  await expect(button(page, 'Remove Apple')).toBeDisabled();

  const jonas = await server.person({ name: 'Jonas' });
  await server.auth.updateUser(jonas.uid, {
    providerToLink: { providerId: 'google.com', uid: `google-${jonas.email}` },
  });
  await answerProviderAs(phone, jonas);
  await tap(page, 'Link Google');
  await expect(page.getByText(refusals.identityTaken)).toBeVisible();
  await expect(button(page, 'Remove Apple')).toBeDisabled();

  await answerProviderAs(phone, { name: 'Maya', email: freshEmail() });
  await linkGoogle(phone);
  await expect(button(page, 'Remove Apple')).toBeEnabled();
  await tap(page, 'Remove Google');
  await tap(page, 'Remove');
  await expect(button(page, 'Remove Apple')).toBeDisabled();
  await linkGoogle(phone);
  await expect(button(page, 'Remove Google')).toBeEnabled();

  const email = freshEmail();
  await tap(page, 'Link an email');
  await submitEmail(phone, email);
  await expect(page.getByText('Check your inbox.')).toBeVisible();
  await phone.openLink(await linkMailedTo(server, email));
  await expect(page.getByText(email, { exact: true })).toBeVisible();

  await tap(page, 'Delete account');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect(await phone.log()).toContainEqual(
    expect.objectContaining({ kind: 'revoked' }),
  );
});

test('another device is signed out, told why and wiped, and this one carries on', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  await server.group([maya], { name: 'Surprise party' });
  const lost = await openPhone(maya);
  const stored = () => lost.page.evaluate(() => JSON.stringify(sessionStorage));
  await expect.poll(stored).toContain('Surprise party');
  const phone = await openPhone(maya);
  const { page } = phone;
  await openSecurity(phone);
  await expect(page.getByText('Last used')).toBeVisible();

  await tap(page, 'Sign out other devices');
  await tap(page, 'Sign them out');
  await expect(
    lost.page.getByText('Another device signed this one out'),
  ).toBeVisible();
  expect(await stored()).not.toContain('Surprise party');
  await expect(page.getByText('No other device is signed in.')).toBeVisible();
  await phone.restart();
  await expect(page.getByText('Surprise party')).toBeVisible();
});

test('deleting an account takes a recent sign-in, and its group passes on', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas]);
  const phone = await openPhone(maya);
  const { page } = phone;
  await openSecurity(phone);
  server.clock.advance(HOUR);
  await tap(page, 'Delete account');
  await tap(page, 'First, confirm it’s you');
  await tap(page, 'Email me a link');
  await expect(page.getByText('Check your inbox.')).toBeVisible();

  server.clock.reset();
  await phone.openLink(await linkMailedTo(server, maya.email));
  await expect(page.getByText('is confirmed')).toBeVisible();
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect((await server.db.groups().doc(group.id).get()).data()).toMatchObject({
    ownerId: jonas.uid,
    memberIds: [jonas.uid],
  });
});
