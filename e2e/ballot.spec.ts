import { button, heading } from './steps/controls';
import {
  drag,
  enterVote,
  expectWinner,
  standings,
  swipe,
  tapThrough,
  topCard,
  voteAmong,
  words,
} from './steps/voting';
import { expect, expectAccessible, test } from './support';

test('acceptance 4: the place that all three swipe yes to wins', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas', 'Priya');
  const { names, stored, placeIds } = await voteAmong(server, people);
  const phones = await Promise.all(people.map(person => openPhone(person)));
  const [maya] = phones;

  for (const [seat, { page }] of phones.entries()) {
    await enterVote(page);
    for (const [position, name] of names.entries()) {
      await swipe(page, name, position === 4 || position === seat);
    }
    await button(page, 'Submit ballot').click();
    if (seat === 1) {
      await expect(words(maya.page, 'Waiting for Priya')).toBeVisible();
      await expect(standings(maya.page).first()).toHaveAccessibleName(
        `${names[4]}, 2 of 2`,
      );
      await expectAccessible(maya.page);
      await button(maya.page, /^2 of 3 voted/).click();
      await expect(
        maya.page.getByRole('group', { name: 'Still to vote' }),
      ).toContainText('Priya');
      await button(maya.page, 'Close').click();
    }
  }

  for (const { page } of phones) {
    await expectWinner(page, names[4]);
    await expect(words(page, '3 of 3 said yes')).toBeVisible();
    await expect(words(page, 'Vote closed')).toBeHidden();
  }
  expect(await stored.vote()).toMatchObject({
    status: 'closed',
    winnerPlaceId: placeIds[4],
  });
});

test('a ranking is made by dragging or with buttons, and scored by position', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { names, placeIds, ballotOf, cast } = await voteAmong(
    server,
    [maya, jonas],
    { mode: 'rank' },
  );
  const [a, b, c, d, ...rest] = placeIds;
  const { page } = await openPhone(maya);
  const row = (place: number, name: string) =>
    page.getByRole('button', { name: `${place}. ${name}` });
  await enterVote(page);

  const handle = page.getByTestId(`drag ${names[2]}`);
  await handle.hover();
  const [first, third] = await Promise.all([
    row(1, names[0]).boundingBox(),
    handle.boundingBox(),
  ]);
  await drag(handle, 0, first.y - third.y);
  await expect
    .poll(async () => (await row(1, names[0]).boundingBox()).y)
    .toBeGreaterThan(first.y);
  await page.mouse.up();
  await expect(row(1, names[2])).toBeVisible();
  await button(page, `Move ${names[3]} up`).click();
  await expect(row(3, names[3])).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Submit ranking').click();

  await expect(standings(page).first()).toHaveAccessibleName(
    `${names[2]}, 9 points`,
  );
  expect((await ballotOf(maya)).ranking).toEqual([c, a, d, b, ...rest]);
  await cast(jonas, { ranking: [b, c, d, a, ...rest] });
  await expectWinner(page, names[2]);
  await expect(words(page, '17 points from 2 ballots')).toBeVisible();
});

test('a tap shows more and a small drag springs back, and neither casts anything', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas');
  const { names, cards } = await voteAmong(server, people);
  const { page } = await openPhone(people[0]);
  await enterVote(page);
  await expect(topCard(page)).toContainText(cards[0].reason);
  await expect(words(page, 'Ballots aren’t secret')).toBeVisible();
  await expectAccessible(page);

  await topCard(page).click();
  await expect(words(page, cards[0].address)).toBeVisible();
  await expect(heading(page, /^On the ballot in/)).toBeVisible();
  await button(page, 'Back').click();
  await drag(topCard(page), 25);
  await page.mouse.up();

  await topCard(page).hover();
  await expect(topCard(page)).toContainText(names[0]);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('swipes can be undone, and the draft survives a restart without touching the server', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { names, ballotOf, yesTo } = await voteAmong(server, [maya, jonas]);
  const { page, restart } = await openPhone(maya);
  await enterVote(page);

  for (const name of names.slice(0, 3)) {
    await swipe(page, name, true);
  }
  await button(page, 'Undo').click();
  await expect(topCard(page)).toContainText(names[2]);
  expect((await server.db.drafts(maya.uid).get()).size).toBe(0);
  await restart();
  await enterVote(page);
  await expect(topCard(page)).toContainText(names[2]);
  await button(page, 'Undo').click();
  await tapThrough(page, names.slice(1));
  await button(page, 'Submit ballot').click();

  await expect(words(page, 'Your ballot is in')).toBeVisible();
  expect(await ballotOf(maya)).toMatchObject(yesTo(0));
});

test('a draft is copied to the server in the background, and takes in what a widget adds', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { names, key, placeIds } = await voteAmong(server, [maya, jonas]);
  const draft = server.db.drafts(maya.uid).doc(key.voteId);
  const { page } = await openPhone(maya);
  const become = (value: string) =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await enterVote(page);
  await tapThrough(page, names.slice(0, 1), 0);

  await become('hidden');
  await expect
    .poll(async () => (await draft.get()).data()?.swipes)
    .toEqual({ [placeIds[0]]: true });
  await draft.update({
    swipes: { [placeIds[0]]: true, [placeIds[1]]: false },
    updatedAt: Date.now(),
  });
  await become('visible');

  await expect(topCard(page)).toContainText(names[2]);
});

test('a member can sit out, vote after all, change the ballot, or leave it as it was', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { names, ballotOf, yesTo } = await voteAmong(server, [maya, jonas]);
  const { page } = await openPhone(jonas);
  const heart = (position: number) =>
    page.getByRole('checkbox', {
      name: `Yes to ${names[position]}`,
      exact: true,
    });
  await enterVote(page);

  await button(page, 'Sit this one out').click();
  await expect(words(page, 'You’re sitting out')).toBeVisible();
  await expect(button(page, 'Close now')).toBeHidden();
  expect(await ballotOf(jonas)).toMatchObject({ satOut: true });

  await button(page, 'Vote').click();
  await tapThrough(page, names, 1);
  await button(page, 'Submit ballot').click();
  await expect(standings(page).first()).toHaveAccessibleName(
    `${names[1]}, 1 of 1`,
  );

  await button(page, 'Change my ballot').click();
  await heart(1).uncheck();
  await heart(3).check();
  await button(page, 'Submit ballot').click();
  await expect(standings(page).first()).toHaveAccessibleName(
    `${names[3]}, 1 of 1`,
  );

  await button(page, 'Change my ballot').click();
  await heart(0).check();
  await button(page, 'Leave it as it was').click();
  await expect(words(page, 'Your ballot is in')).toBeVisible();
  expect(await ballotOf(jonas)).toMatchObject(yesTo(3));
});

test('a lone member is warned and offered the invite before their ballot ends the vote', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya');
  const { names, stored } = await voteAmong(server, people);
  const { page } = await openPhone(people[0]);
  await enterVote(page);
  await tapThrough(page, names, 2);

  await button(page, 'Submit ballot').click();
  await expect(heading(page, 'It’s just you so far')).toBeVisible();
  await button(page, 'Invite friends').click();
  await expect(
    page.getByRole('tab', { name: 'Members', selected: true }),
  ).toBeVisible();
  expect(await stored.ballots()).toEqual([]);

  await button(page, 'Back').click();
  await button(page, 'Submit ballot').click();
  await button(page, 'Decide on my own').click();
  await expectWinner(page, names[2]);
});
