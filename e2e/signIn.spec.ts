import { freshEmail } from '../dev/testing';
import { DAY, SECOND } from '../domain';
import { button, checkbox, heading, tab, tap } from './steps/controls';
import {
  answerProviderAs,
  continueToStep,
  pick,
  skipThroughOnboarding,
} from './steps/signIn';
import { expect, expectAccessible, test } from './support';

async function storedFor({ auth, db }, email) {
  const { uid } = await auth.getUserByEmail(email);
  return {
    ...(await db.users().doc(uid).get()).data(),
    ...(await db.preferences().doc(uid).get()).data(),
  };
}

test('Apple leads a newcomer through onboarding to Home', async ({
  server,
  openPhone,
}) => {
  const email = freshEmail();
  const phone = await openPhone();
  const { page } = phone;
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const [{ detail: opened }] = await phone.log();
  expect(await (await fetch(opened)).text()).toContain('Private to you');
  await answerProviderAs(phone, { name: 'Maya Chen', email });
  await tap(page, 'Continue with Apple');

  await pick(phone, 'Thai', 'Italian');
  await continueToStep(phone, 2);
  await pick(phone, 'Vegan', 'Tree nut');
  await tap(page, 'Back');
  await expect(checkbox(page, 'Thai')).toBeChecked();
  await continueToStep(phone, 2);
  await continueToStep(phone, 3);
  await page.getByRole('radio', { name: 'A treat' }).click();

  await phone.setOffline(true);
  await tap(page, 'Let’s eat');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await phone.setOffline(false);
  await tap(page, 'Let’s eat');

  await expect(tab(page, 'Home')).toBeVisible();
  expect(await storedFor(server, email)).toMatchObject({
    displayName: 'Maya Chen',
    authMethods: ['apple'],
    cuisines: ['italian', 'thai'],
    diets: ['vegan'],
    allergens: ['tree nut'],
    defaultPrice: 3,
  });
});

test('Google needs no typing, and a return goes straight to Home, even offline', async ({
  server,
  openPhone,
}) => {
  const email = freshEmail();
  const phone = await openPhone();
  await answerProviderAs(phone, { name: 'Jonas Berg', email });
  await tap(phone.page, 'Continue with Google');
  await skipThroughOnboarding(phone);
  expect(await storedFor(server, email)).toMatchObject({
    displayName: 'Jonas Berg',
    authMethods: ['google'],
  });

  await phone.setOffline(true);
  await phone.restart();
  await expect(tab(phone.page, 'Home')).toBeVisible();
});

test('a refused provider is explained, backing out is not, and either can be retried', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  const phone = await openPhone(undefined, { switchedOn: ['signInFails'] });
  const alert = phone.page.getByRole('alert');
  await tap(phone.page, 'Continue with Google');
  await expect(alert).toContainText('That sign-in didn’t go through');

  await phone.set('signInFails', false);
  await answerProviderAs(phone, null);
  await tap(phone.page, 'Continue with Google');
  await expect(alert).toBeHidden();

  await answerProviderAs(phone, maya);
  await tap(phone.page, 'Continue with Apple');
  await expect(tab(phone.page, 'Home')).toBeVisible();
});

test('an account that fails to open offers Retry, and keeps the name that Apple told once', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await answerProviderAs(phone, { name: 'Priya Nair', email: freshEmail() });
  await phone.page.route('**/api', route => route.abort());
  await tap(phone.page, 'Continue with Apple');
  await expect(heading(phone.page, 'Your account didn’t open')).toBeVisible();

  await phone.page.unroute('**/api');
  await tap(phone.page, 'Retry');
  await skipThroughOnboarding(phone);
  await tab(phone.page, 'Profile').click();
  await expect(heading(phone.page, 'Priya Nair')).toBeVisible();
});

const endings = {
  'signed out from another device': ({ db, now }, uid) =>
    db
      .users()
      .doc(uid)
      .update({ validAfter: Math.ceil((now() + DAY) / SECOND) }),
  async deleted({ auth, db }, uid) {
    await auth.deleteUser(uid);
    await db.users().doc(uid).delete();
  },
};

for (const [ending, end] of Object.entries(endings)) {
  test(`an account ${ending} lands on Sign-in with an explanation`, async ({
    server,
    openPhone,
  }) => {
    const maya = await server.person({ name: 'Maya' });
    const phone = await openPhone(maya);
    await expect(tab(phone.page, 'Home')).toBeVisible();
    await end(server, maya.uid);
    await expect(
      phone.page.getByText('Another device signed this one out'),
    ).toBeVisible();
    await expect(button(phone.page, 'Continue with Apple')).toBeVisible();
  });
}
