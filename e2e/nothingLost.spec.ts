import { HOUR, SECOND } from '../domain';
import { button, heading } from './steps/controls';
import {
  enterResult,
  enterVote,
  expectWinner,
  standings,
  tapThrough,
  topCard,
  voteAmong,
  words,
} from './steps/voting';
import { expect, test } from './support';

test('acceptance 6: a ballot submitted after the deadline gets "Vote closed" and is not stored', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, [maya, jonas]);
  await vote.cast(maya, vote.yesTo(1));
  const { page, setOffline } = await openPhone(jonas);
  await enterVote(page);
  await tapThrough(page, vote.names, 0);

  // A phone that knew of the deadline would take the Submit button away.
  await setOffline(true);
  await vote.change({ deadline: Date.now() - SECOND });
  await button(page, 'Submit ballot').click();
  await expect(words(page, 'Not counted yet')).toBeVisible();
  await setOffline(false);

  await expectWinner(page, vote.names[1]);
  await expect(words(page, 'Vote closed')).toBeVisible();
  expect(await vote.ballotOf(jonas)).toBeUndefined();
});

async function voteOfflineAndRestart({ page, setOffline, restart }, names) {
  await enterVote(page);
  await expect(topCard(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .toContain('/decks');
  await setOffline(true);
  await restart();
  await enterVote(page);
  await tapThrough(page, names, 2);
  await button(page, 'Submit ballot').click();
  await expect(words(page, 'Not counted yet')).toBeVisible();
  await button(page, 'Back').click();
  await restart();
  await enterVote(page);
  await expect(heading(page, 'Live results')).toBeVisible();
  await expect(words(page, 'Not counted yet')).toBeVisible();
}

test('a ballot cast offline outlasts a restart and is counted once', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { names, stored, yesTo } = await voteAmong(server, [maya, jonas]);
  const phone = await openPhone(jonas);
  await voteOfflineAndRestart(phone, names);
  expect(await stored.ballots()).toEqual([]);

  await phone.setOffline(false);

  await expect(words(phone.page, 'Your ballot is in')).toBeVisible();
  await expect(standings(phone.page).first()).toHaveAccessibleName(
    `${names[2]}, 1 of 1`,
  );
  expect(await stored.ballots()).toMatchObject([yesTo(2)]);
});

test('a ballot that waited offline past Close now gets "Vote closed"', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, [maya, jonas]);
  const phone = await openPhone(jonas);
  await voteOfflineAndRestart(phone, vote.names);
  await maya.call('closeVote', vote.key);

  await phone.setOffline(false);

  await expectWinner(phone.page, await vote.winnerName());
  await expect(words(phone.page, 'Vote closed')).toBeVisible();
  expect(await vote.stored.ballots()).toEqual([]);
});

test('a ballot refused while its voter is on Home is reported there', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, [maya, jonas], { mode: 'rank' });
  const { page, setOffline } = await openPhone(jonas);
  await enterVote(page);
  await button(page, 'Submit ranking').waitFor();
  await setOffline(true);
  await button(page, 'Submit ranking').click();
  await button(page, 'Back').click();
  await maya.call('closeVote', vote.key);

  await setOffline(false);

  await expect(
    words(page, 'Your ballot wasn’t counted. Vote closed'),
  ).toBeVisible();
  expect(await vote.stored.ballots()).toEqual([]);
});

for (const [fault, error] of [
  ['fast', HOUR],
  ['slow', -HOUR],
] as const) {
  test(`a phone whose clock is an hour ${fault} counts down truly and votes`, async ({
    server,
    openPhone,
  }) => {
    const [maya, jonas] = await server.people('Maya', 'Jonas');
    const { names, stored } = await voteAmong(server, [maya, jonas], {
      minutes: 30,
    });
    const { page, restart } = await openPhone(maya);
    await page.clock.setSystemTime(Date.now() + error);
    await restart();
    await enterVote(page);

    await expect(topCard(page)).toBeVisible();
    await expect(page.getByRole('timer')).toHaveAccessibleName(
      /^(2\d|30) minutes left/,
    );
    await tapThrough(page, names, 0);
    await button(page, 'Submit ballot').click();
    await expect(words(page, 'Your ballot is in')).toBeVisible();
    expect(await stored.vote()).toMatchObject({ status: 'open' });
  });
}

test('a double tap does nothing twice, and presses nothing on the next screen', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { names, stored, yesTo } = await voteAmong(server, [maya, jonas]);
  const { page } = await openPhone(maya);
  await enterVote(page);
  await tapThrough(page, names.slice(0, -1));

  await button(page, `Yes to ${names.at(-1)}`).dblclick();
  await button(page, 'Submit ballot').dblclick();
  await expect(words(page, 'Your ballot is in')).toBeVisible();
  await button(page, 'Close now').click();
  await button(page, 'Close the vote').dblclick();
  await expectWinner(page, names.at(-1));
  await button(page, /^No table/).click();
  await button(page, 'Switch').dblclick();
  await expect(words(page, 'We have a new winner')).toBeVisible();
  await button(page, 'On my way').dblclick();
  await expect(words(page, 'You are on the way')).toBeVisible();

  expect(await stored.ballots()).toMatchObject([yesTo(names.length - 1)]);
  expect((await stored.vote()).passedOver).toHaveLength(1);
  expect(await stored.news('onMyWay')).toHaveLength(1);
});

test('a member removed mid-vote loses the ballot, and is no longer waited for', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, [maya, jonas]);
  await vote.cast(maya, vote.yesTo(3));
  const { page } = await openPhone(jonas);
  await enterVote(page);
  await tapThrough(page, vote.names.slice(0, 2), 0);

  await maya.call('removeMember', {
    groupId: vote.key.groupId,
    memberId: jonas.uid,
  });

  await expect(topCard(page)).toBeHidden();
  await expect(words(page, /no longer/).first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain(vote.key.voteId);
  await expect.poll(vote.winnerName).toBe(vote.names[3]);
});

test('a vote closes at its deadline with no app open', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, [maya, jonas]);
  await vote.cast(maya, vote.yesTo(5));

  await vote.change({ deadline: Date.now() + SECOND });
  await expect
    .poll(vote.stored.vote)
    .toMatchObject({ status: 'closed', result: { closedBy: 'deadline' } });

  const { page } = await openPhone(jonas);
  await enterResult(page, vote.names[5]);
  await expectWinner(page, vote.names[5]);
});

test.describe('with no sweep running', () => {
  test.use({ ownServer: true });

  test('a countdown that ends mid-ballot closes the vote and says so', async ({
    server,
    openPhone,
  }) => {
    const [maya, jonas] = await server.people('Maya', 'Jonas');
    const vote = await voteAmong(server, [maya, jonas]);
    await vote.cast(maya, vote.yesTo(1));
    const { page } = await openPhone(jonas);
    await enterVote(page);
    await tapThrough(page, vote.names.slice(0, 3), 0);

    await vote.change({ deadline: Date.now() + 2 * SECOND });

    await expectWinner(page, vote.names[1]);
    await expect(words(page, 'Vote closed')).toBeVisible();
    expect(await vote.ballotOf(jonas)).toBeUndefined();
  });
});
