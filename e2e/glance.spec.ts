import type { Page } from '@playwright/test';
import { passFor } from '../dev/testing/fixtures/passFor';
import { appLinkTo } from '../domain';
import { fetchGlance, sendAnswer } from '../src/api/glance';
import { askToSignOut } from './steps/signIn';
import { standings, topCard, voteAmong, words } from './steps/voting';
import { expect, test } from './support';

const passOn = (page: Page) =>
  page.evaluate(() => window.phone.surfaces.readPass());

test('a swipe ballot and a ranking cast through the endpoint alone show on another member’s phone @stack', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas', 'Priya');
  const [maya, jonas] = people;
  const pass = await passFor(server, jonas);

  const swiped = await voteAmong(server, people);
  await swiped.cast(maya, { satOut: true });
  let glance = await fetchGlance(pass);
  const phone = await openPhone(maya, { link: glance.link });
  await expect(words(phone.page, 'Waiting for Jonas and Priya')).toBeVisible();
  for (const position of swiped.placeIds.keys()) {
    const placeId = String(glance.card?.placeId);
    glance = await sendAnswer(pass, {
      ...swiped.key,
      placeId,
      isYes: position === 3,
    });
  }
  await expect(standings(phone.page).first()).toHaveAccessibleName(
    `${swiped.names[3]}, 1 of 1`,
  );

  const ranked = await voteAmong(server, people, { mode: 'rank' });
  await ranked.cast(maya, { satOut: true });
  glance = await fetchGlance(pass);
  await phone.openLink(glance.link);
  const ranking = glance.ranking.map(({ placeId }) => placeId).reverse();
  await sendAnswer(pass, { ...ranked.key, ranking });
  await expect(standings(phone.page).first()).toHaveAccessibleName(
    `${ranked.names.at(-1)}, ${ranking.length - 1} points`,
  );
  await expect(words(phone.page, 'Waiting for Priya')).toBeVisible();
});

test('the app goes on where its widget left off, and signing out ends the widget’s token @stack', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas');
  const { key, placeIds, names } = await voteAmong(server, people);
  const phone = await openPhone(people[0]);
  await expect.poll(() => passOn(phone.page)).not.toBeNull();
  const pass = await passOn(phone.page);

  await phone.page.evaluate(answer => window.phone.surfaces.answer(answer), {
    ...key,
    placeId: placeIds[0],
    isYes: true,
  });
  const link = appLinkTo({ name: 'Vote', params: key });
  await phone.openLink(link);
  await expect(topCard(phone.page)).toContainText(names[1]);

  // A second tap on the widget stacks no second ballot.
  await phone.openLink(link);
  await phone.page.getByRole('button', { name: 'Back' }).click();
  const dialog = await askToSignOut(phone);
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => passOn(phone.page)).toBeNull();
  expect((await fetchGlance(pass)).state).toBe('signedOut');
});
