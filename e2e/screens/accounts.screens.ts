import { freshEmail } from '../../dev/testing';
import {
  answerProviderAs,
  askToSignOut,
  button,
  continueToStep,
  heading,
  leaveBallotUnsent,
  linkMailedTo,
  pick,
  submitEmail,
  tab,
} from '../steps/signIn';
import { voteAmong } from '../steps/voting';
import { expect, shoot, test } from '../support';

test.use({ ownServer: true });

test('signing in', async ({ server, openPhone }) => {
  const email = 'maya.chen@example.com';
  const phone = await openPhone(undefined, { switchedOn: ['signInFails'] });
  await expect(heading(phone, 'Tallyfork')).toBeVisible();
  await shoot(phone, 'sign-in');
  await button(phone, 'Continue with Apple').click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await shoot(phone, 'sign-in-refused');

  await button(phone, 'Email me a link').click();
  await submitEmail(phone, 'maya@example');
  await shoot(phone, 'sign-in-email');
  await submitEmail(phone, email);
  await expect(heading(phone, 'Check your inbox')).toBeVisible();
  await shoot(phone, 'sign-in-inbox');

  await phone.openLink('tallyfork://s/spent');
  await expect(heading(phone, 'That link didn’t work')).toBeVisible();
  await shoot(phone, 'sign-in-link-expired');

  const other = await openPhone(undefined, {
    link: await linkMailedTo(server, email),
  });
  await expect(heading(other, 'Is this you?')).toBeVisible();
  await shoot(other, 'sign-in-link-unasked');
});

test('the mail and its landing page', async ({ server, openPhone }) => {
  const email = 'maya.chen@example.com';
  await server.caller()('sendSignInLink', { email });
  const phone = await openPhone();
  await phone.page.goto(await linkMailedTo(server, email));
  await shoot(phone, 'sign-in-landing-page');
  await phone.page.goto('about:blank');
  await phone.page.setContent(server.mail[0].html);
  await shoot(phone, 'sign-in-mail');
});

test('onboarding', async ({ openPhone }) => {
  const phone = await openPhone();
  await answerProviderAs(phone, { name: 'Maya Chen', email: freshEmail() });
  const held = [];
  await phone.page.route('**/api', route => held.push(route));
  await button(phone, 'Continue with Apple').click();
  await expect(phone.page.getByText('Setting your table')).toBeVisible();
  await shoot(phone, 'onboarding-opening');
  await Promise.all(held.map(route => route.abort()));
  await expect(button(phone, 'Retry')).toBeVisible();
  await shoot(phone, 'onboarding-failed');

  await phone.page.unroute('**/api');
  await button(phone, 'Retry').click();
  await expect(heading(phone, 'Step 1 of 4')).toBeVisible();
  await shoot(phone, 'onboarding-1-name');
  await continueToStep(phone, 2);
  await pick(phone, 'Japanese', 'Thai', 'Pizza', 'Middle Eastern');
  await shoot(phone, 'onboarding-2-cuisines');
  await continueToStep(phone, 3);
  await pick(phone, 'Vegetarian', 'Peanut');
  await shoot(phone, 'onboarding-3-needs');
  await continueToStep(phone, 4);
  await shoot(phone, 'onboarding-4-price');
});

test('profile', async ({ server, openPhone }) => {
  const maya = await server.person({
    name: 'Maya Chen',
    tastes: {
      cuisines: ['japanese', 'thai', 'pizza'],
      allergens: ['shellfish'],
    },
  });
  const phone = await openPhone(maya);
  await tab(phone, 'Profile').click();
  await expect(button(phone, /No shellfish/)).toBeVisible();
  await shoot(phone, 'profile');
  await button(phone, /^Name/).click();
  await shoot(phone, 'profile-name');
  await button(phone, 'Close').click();

  await button(phone, /^Food preferences/).click();
  await shoot(phone, 'profile-preferences');
  await phone.setOffline(true);
  await button(phone, 'Save').click();
  await shoot(phone, 'profile-preferences-offline');
  await phone.setOffline(false);
  await button(phone, 'Back').click();

  await askToSignOut(phone);
  await shoot(phone, 'profile-sign-out');
  await server.db.users().doc(maya.uid).delete();
  await expect(button(phone, 'Continue with Apple')).toBeVisible();
  await shoot(phone, 'sign-in-shut-out');
});

test('signing out with a ballot unsent', async ({ server, openPhone }) => {
  const people = await server.people(
    'Maximiliana Featherstonehaugh-Okonkwo',
    'Jonas',
  );
  const { names } = await voteAmong(server, people);
  const phone = await openPhone(people[0]);
  await leaveBallotUnsent(phone, names);
  await tab(phone, 'Profile').click();
  await shoot(phone, 'profile-offline');
  await askToSignOut(phone);
  await shoot(phone, 'profile-sign-out-unsent');
});
