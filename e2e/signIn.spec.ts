import { freshEmail } from '../dev/testing';
import { DAY, SECOND } from '../domain';
import {
  answerProviderAs,
  button,
  chip,
  continueToStep,
  heading,
  pick,
  skipThroughOnboarding,
  tab,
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
  await answerProviderAs(phone, { name: 'Maya Chen', email });
  await button(phone, 'Continue with Apple').click();

  const name = page.getByRole('textbox', { name: 'Your name' });
  await expect(name).toHaveValue('Maya Chen');
  await name.fill('  ');
  await button(phone, 'Continue').click();
  await expect(
    page.getByText('Tell your friends what to call you'),
  ).toBeVisible();
  await name.fill(' Maya ');
  await continueToStep(phone, 2);
  await pick(phone, 'Thai', 'Italian');
  await continueToStep(phone, 3);
  await pick(phone, 'Vegan', 'Tree nut');
  await button(phone, 'Back').click();
  await expect(chip(phone, 'Thai')).toBeChecked();
  await continueToStep(phone, 3);
  await continueToStep(phone, 4);
  await page.getByRole('radio', { name: 'A treat' }).click();

  await phone.setOffline(true);
  await button(phone, 'Let’s eat').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await phone.setOffline(false);
  await button(phone, 'Let’s eat').click();

  await expect(tab(phone, 'Home')).toBeVisible();
  expect(await storedFor(server, email)).toMatchObject({
    displayName: 'Maya',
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
  await button(phone, 'Continue with Google').click();
  await skipThroughOnboarding(phone);
  expect(await storedFor(server, email)).toMatchObject({
    displayName: 'Jonas Berg',
    authMethods: ['google'],
  });

  await phone.setOffline(true);
  await phone.restart();
  await expect(tab(phone, 'Home')).toBeVisible();
});

test('a refused provider is explained, backing out is not, and either can be retried', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  const phone = await openPhone(undefined, { switchedOn: ['signInFails'] });
  const alert = phone.page.getByRole('alert');
  await button(phone, 'Continue with Google').click();
  await expect(alert).toContainText('That sign-in didn’t go through');

  await phone.set('signInFails', false);
  await answerProviderAs(phone, null);
  await button(phone, 'Continue with Google').click();
  await expect(alert).toBeHidden();

  await answerProviderAs(phone, maya);
  await button(phone, 'Continue with Apple').click();
  await expect(tab(phone, 'Home')).toBeVisible();
});

test('an account that fails to open offers Retry, and keeps the name that Apple told once', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await answerProviderAs(phone, { name: 'Priya Nair', email: freshEmail() });
  await phone.page.route('**/api', route => route.abort());
  await button(phone, 'Continue with Apple').click();
  await expect(heading(phone, 'Your account didn’t open')).toBeVisible();

  await phone.page.unroute('**/api');
  await button(phone, 'Retry').click();
  await expect(phone.page.getByRole('textbox')).toHaveValue('Priya Nair');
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
    await expect(tab(phone, 'Home')).toBeVisible();
    await end(server, maya.uid);
    await expect(
      phone.page.getByText('Another device signed this one out'),
    ).toBeVisible();
    await expect(button(phone, 'Continue with Apple')).toBeVisible();
  });
}
