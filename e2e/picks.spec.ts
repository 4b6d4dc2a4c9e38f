import { grantPremium } from '../dev/testing/premium';
import { button, tab } from './steps/controls';
import { runningVote, search } from './steps/newVote';
import { crewWithTastes, pickCards, pickNames } from './steps/picks';
import { expect, expectAccessible, test } from './support';

test.use({ ownServer: true });

test('someone with no group and no location gets three picks, and more after opening one', async ({
  server,
  openPhone,
}) => {
  const robin = await server.person({
    tastes: { cuisines: ['thai', 'pizza'], diets: ['vegetarian'] },
  });
  const phone = await openPhone(robin, { switchedOn: ['locationDenied'] });
  const { page } = phone;
  await button(page, 'Type an address').click();
  await search(page, 'Address or neighbourhood', '218 Market Street');
  await button(page, /^Use 218/).click();

  const three = await pickNames(page, 3);
  await expect(pickCards(page).first()).toContainText(/You love (Thai|Pizza)/);
  await expect(button(page, 'More options')).toBeHidden();
  await expectAccessible(page);
  const { searches } = server.googleStandIn.usage();

  await pickCards(page).first().getByRole('button').first().click();
  await expect(button(page, /^Directions/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'More options').click();
  const six = await pickNames(page, 6);
  expect(six.slice(0, 3)).toEqual(three);
  expect(new Set(six).size).toBe(6);

  await phone.restart();
  await expect(pickCards(phone.page)).toHaveCount(3);
  expect(server.googleStandIn.usage().searches).toBe(searches);
});

test('Premium picks learn from “Not for me”, chart the group and start its vote', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await crewWithTastes(server);
  await grantPremium(server, maya);
  const phone = await openPhone(maya);
  const { page } = phone;
  await tab(page, 'For you').click();
  const [first] = await pickNames(page, 6);
  const notForMe = button(page, `Not for me: ${first}`);

  await notForMe.click();
  await expect(notForMe).toBeHidden();
  await button(page, 'Undo').click();
  await notForMe.click();
  await expect
    .poll(
      async () =>
        (await server.db.dismissals().doc(maya.uid).get()).data().places,
    )
    .toHaveLength(1);
  await phone.restart();
  await tab(page, 'For you').click();
  expect(await pickNames(page, 6)).not.toContain(first);
  await expectAccessible(page);

  await tab(page, 'Insights').click();
  await expect(
    page.getByRole('img', { name: 'Thai: liked by 3 of 4' }),
  ).toBeVisible();
  await expect(page.getByText('$28', { exact: true })).toBeVisible();

  await tab(page, 'Group picks').click();
  const three = await pickNames(page, 3);
  await expect(
    page.getByText('There’s something here for everyone.'),
  ).toBeVisible();
  await button(page, 'Start a vote with these').click();
  await button(page, 'Start the vote').click();
  const { cards } = await runningVote(page, server, group);
  expect(cards.slice(0, 3).map(card => card.name)).toEqual(three);
});

test('a free member has tonight’s picks one tap away, and the upsell leads to their own', async ({
  server,
  openPhone,
}) => {
  const { maya } = await crewWithTastes(server);
  const { page } = await openPhone(maya);
  await tab(page, 'For you').click();
  await expect(
    page.getByRole('heading', { name: 'Picks that know you' }),
  ).toBeVisible();
  await expectAccessible(page);
  expect(server.googleStandIn.usage().searches).toBe(0);

  await tab(page, 'Home').click();
  await button(page, /^Tonight’s three picks/).click();
  await expect(pickCards(page)).toHaveCount(3);
  await button(page, 'Back').click();

  await tab(page, 'For you').click();
  await button(page, 'Unlock with Premium').click();
  await button(page, /^Subscribe for/).click();
  await expect(button(page, /^Not for me/)).toHaveCount(6);
});
