import { freshEmail } from '../../dev/testing';
import { invitePath } from '../../domain';
import { button, field, heading, tab, tap } from '../steps/controls';
import {
  answerProviderAs,
  askToSignOut,
  continueToStep,
  leaveBallotUnsent,
  linkMailedTo,
  pick,
  submitEmail,
} from '../steps/signIn';
import { voteAmong } from '../steps/voting';
import { expect, shoot, test } from '../support';

test.use({ ownServer: true });

test('signing in', async ({ server, openPhone }) => {
  const email = 'maya.chen@example.com';
  const phone = await openPhone(undefined, { switchedOn: ['signInFails'] });
  await expect(heading(phone.page, 'Tallyfork')).toBeVisible();
  await shoot(phone, 'sign-in');
  await phone.openLink(server.origin + invitePath('K7M4QX'));
  await expect(phone.page.getByText('You’re invited.')).toBeVisible();
  await shoot(phone, 'sign-in-invited');
  await tap(phone.page, 'Continue with Apple');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await shoot(phone, 'sign-in-refused');

  await tap(phone.page, 'Email me a link');
  await submitEmail(phone, 'maya@example');
  await shoot(phone, 'sign-in-email');
  await submitEmail(phone, email);
  await expect(heading(phone.page, 'Check your inbox')).toBeVisible();
  await shoot(phone, 'sign-in-inbox');

  await phone.openLink('tallyfork://s/spent');
  await expect(heading(phone.page, 'That link didn’t work')).toBeVisible();
  await shoot(phone, 'sign-in-link-expired');

  const other = await openPhone(undefined, {
    link: await linkMailedTo(server, email),
  });
  await expect(heading(other.page, 'Is this you?')).toBeVisible();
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
  await answerProviderAs(phone, { name: '', email: freshEmail() });
  const held = [];
  await phone.page.route('**/api', route => held.push(route));
  await tap(phone.page, 'Continue with Apple');
  await expect(phone.page.getByText('Setting your table')).toBeVisible();
  await shoot(phone, 'onboarding-opening');
  await Promise.all(held.map(route => route.abort()));
  await expect(button(phone.page, 'Retry')).toBeVisible();
  await shoot(phone, 'onboarding-failed');

  await phone.page.unroute('**/api');
  await tap(phone.page, 'Retry');
  await expect(heading(phone.page, 'Step 1 of 4')).toBeVisible();
  await shoot(phone, 'onboarding-1-name');
  await field(phone.page, 'Your name').fill('Maya Chen');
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
  await tab(phone.page, 'Profile').click();
  await expect(button(phone.page, /No shellfish/)).toBeVisible();
  await shoot(phone, 'profile');
  await tap(phone.page, /^Name/);
  await shoot(phone, 'profile-name');
  await tap(phone.page, 'Close');

  await tap(phone.page, /^Food preferences/);
  await shoot(phone, 'profile-preferences');
  await phone.setOffline(true);
  await tap(phone.page, 'Save');
  await shoot(phone, 'profile-preferences-offline');
  await phone.setOffline(false);
  await tap(phone.page, 'Back');

  await phone.page
    .getByRole('link', { name: 'Terms of use' })
    .scrollIntoViewIfNeeded();
  await shoot(phone, 'profile-end');
  await askToSignOut(phone);
  await shoot(phone, 'profile-sign-out');
  await server.db.users().doc(maya.uid).delete();
  await expect(button(phone.page, 'Continue with Apple')).toBeVisible();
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
  await tab(phone.page, 'Profile').click();
  await shoot(phone, 'profile-offline');
  await askToSignOut(phone);
  await shoot(phone, 'profile-sign-out-unsent');
});
