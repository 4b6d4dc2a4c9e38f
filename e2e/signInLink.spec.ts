import { freshEmail } from '../dev/testing';
import { button, field, heading, tab, tap } from './steps/controls';
import {
  askToSignOut,
  linkMailedTo,
  skipThroughOnboarding,
  submitEmail,
} from './steps/signIn';
import { expect, test } from './support';

async function linkAskedForElsewhere(server, { email }) {
  await server.caller()('sendSignInLink', { email });
  return linkMailedTo(server, email);
}

test('a link from the inbox survives a scanner and a restart, and signs in once @stack', async ({
  server,
  openPhone,
}) => {
  const email = freshEmail();
  const phone = await openPhone();
  const { page } = phone;
  await tap(page, 'Email me a link');
  await submitEmail(phone, 'maya@example');
  await expect(page.getByText('doesn’t look like an email')).toBeVisible();
  await submitEmail(phone, ` ${email.toUpperCase()} `);
  await expect(heading(page, 'Check your inbox')).toBeVisible();

  const link = await linkMailedTo(server, email);
  expect(await (await fetch(link)).text()).toContain('On a laptop?');
  await phone.restart();
  await phone.openLink(link);
  await tap(page, 'Continue');
  await expect(page.getByText('what to call you')).toBeVisible();
  await field(page, 'Your name').fill('Maya');
  await skipThroughOnboarding(phone);

  const dialog = await askToSignOut(phone);
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Email me a link')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toBeHidden();
  await phone.openLink(link);
  await expect(page.getByText('has been used or has expired')).toBeVisible();
  await tap(page, 'Get a new link');
  await expect(field(page, 'Email address')).toBeEmpty();
});

test('a link can be sent again after a short wait', async ({
  server,
  openPhone,
}) => {
  const email = freshEmail();
  const phone = await openPhone();
  await tap(phone.page, 'Email me a link');
  await submitEmail(phone, email);
  await expect(button(phone.page, /^Send it again in/)).toBeDisabled();

  await phone.page.clock.setSystemTime(Date.now() + 30_000);
  await tap(phone.page, 'Send it again');
  await expect.poll(() => server.mailTo(email)).toHaveLength(2);
});

test('a link that this phone did not ask for names its address and waits for a yes', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  const link = await linkAskedForElsewhere(server, maya);
  const phone = await openPhone(undefined, { link });
  const question = phone.page.getByRole('dialog', { name: 'Is this you?' });
  await expect(question).toContainText(maya.email);
  await tap(phone.page, 'Not now');
  await expect(question).toBeHidden();
  await expect(button(phone.page, 'Continue with Apple')).toBeVisible();

  await phone.setOffline(true);
  await phone.openLink(link);
  await expect(heading(phone.page, 'That link didn’t work')).toBeVisible();
  await phone.setOffline(false);
  await tap(phone.page, 'Retry');
  await tap(phone.page, 'Yes, sign me in');
  await expect(tab(phone.page, 'Home')).toBeVisible();
});

test('a link opened while signed in switches accounts only when told to', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const phone = await openPhone(maya);
  await tab(phone.page, 'Profile').click();
  await phone.openLink(await linkAskedForElsewhere(server, maya));
  await expect(phone.page.getByText('You’re already signed in')).toBeVisible();

  const link = await linkAskedForElsewhere(server, jonas);
  const question = phone.page.getByRole('dialog', { name: 'Switch accounts?' });
  await phone.openLink(link);
  await expect(question).toContainText(jonas.email);
  await tap(phone.page, 'Not now');
  await expect(question).toBeHidden();
  await expect(heading(phone.page, 'Maya')).toBeVisible();

  await phone.openLink(link);
  await tap(phone.page, 'Sign out and switch');
  await expect(heading(phone.page, 'Maya')).toBeHidden();
  await tab(phone.page, 'Profile').click();
  await expect(heading(phone.page, 'Jonas')).toBeVisible();
});
