import { HOUR, legalPages } from '../../domain';
import { openSecurity, signUpWithApple } from '../steps/account';
import { tab, tap } from '../steps/controls';
import { answerProviderAs, submitEmail } from '../steps/signIn';
import { shoot, test } from '../support';
import { shootAt } from '../support/shootAt';

test.use({ ownServer: true });

/** Logins outlast a run when the stack does. */
async function freeAddress({ auth }, email) {
  const { users } = await auth.getUsers([{ email }]);
  await Promise.all(users.map(({ uid }) => auth.deleteUser(uid)));
  return email;
}

test('security, stored data and deletion', async ({ server, openPhone }) => {
  const maya = { name: 'Maya', email: 'maya@example.com' };
  await freeAddress(server, maya.email);
  const phone = await openPhone();
  const { page } = phone;
  await signUpWithApple(phone, maya.email);
  await openSecurity(phone);
  await shootAt(phone, 'No other device', 'security');

  const other = await openPhone();
  await answerProviderAs(other, maya);
  await tap(other.page, 'Continue with Google');
  await tap(page, 'Link an email');
  await shootAt(phone, 'Send the link', 'security-link-email');
  await submitEmail(phone, 'konstantina.papadimitrakopoulou@example.com');
  await page.getByText('Send the link').waitFor({ state: 'hidden' });
  await shootAt(phone, 'Last used', 'security-two-devices');

  await tap(page, 'Back');
  await tap(page, 'What Tallyfork stores about me');
  await shoot(phone, 'stored-data');
  server.clock.advance(HOUR);
  await tap(page, 'Delete account');
  await shoot(phone, 'delete-account');
  await tap(page, 'First, confirm it’s you');
  await shootAt(phone, 'Continue with Apple', 'delete-account-proof');
  server.clock.reset();
  await tap(page, 'Continue with Apple');
  await tap(page, 'Delete my account');
  await phone.setOffline(true);
  await tap(page, 'Delete for good');
  await shootAt(phone, 'Try again when', 'delete-account-offline');
});

test('settings that are slow, and then cannot load', async ({
  server,
  openPhone,
}) => {
  const me = await server.person({
    name: 'Κωνσταντίνα Παπαδημητρακοπούλου-Βλαχάκη',
  });
  await server.auth.updateUser(me.uid, {
    email: await freeAddress(server, 'konstantina@example.com'),
  });
  await server.group([me], { name: 'Παρέα' });
  const phone = await openPhone(me);
  const { page } = phone;
  await page.getByText('Παρέα').first().waitFor();
  await phone.holdListeners();
  await tab(page, 'Profile').click();

  const screens = {
    'profile-preferences': /^Food preferences/,
    notifications: /^Notifications/,
    security: 'Sign-in & Security',
  };
  for (const state of ['loading', 'not-loaded']) {
    await phone.set('offline', state === 'not-loaded');
    for (const [name, row] of Object.entries(screens)) {
      await tap(page, row);
      await shoot(phone, `${name}-${state}`);
      await tap(page, 'Back');
    }
  }
});

test('the public pages', async ({ server, openPhone }) => {
  const phone = await openPhone();
  for (const [name, { path }] of Object.entries(legalPages)) {
    await phone.page.goto(server.origin + path);
    await shoot(phone, `page-${name}`);
  }
});
