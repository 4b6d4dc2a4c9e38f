import { directionsUrl } from '../domain';
import { button, heading } from './steps/controls';
import {
  confirm,
  enterResult,
  enterVote,
  expectWinner,
  standings,
  voteAmong,
  words,
} from './steps/voting';
import { expect, expectAccessible, test } from './support';

test('acceptance 5: Settle It draws one of two places tied on score and rating, and every phone shows that draw once', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  const vote = await voteAmong(server, [maya, jonas, priya]);
  await vote.changeCards({
    0: { rating: 4.5, distanceKm: 0.9 },
    1: { rating: 4.5, distanceKm: 0.4 },
  });
  await Promise.all(
    [maya, jonas].map(person => vote.cast(person, vote.yesTo(0, 1))),
  );
  const phones = await Promise.all([openPhone(maya), openPhone(jonas)]);
  const [{ page, restart }] = phones;
  await Promise.all(phones.map(phone => enterVote(phone.page)));
  await expect(
    words(page, `${vote.names[1]} wins: same rating, but nearer`),
  ).toBeVisible();

  await button(page, 'Settle It').click();
  await expect(
    words(page, 'We’ll draw one of the 2 tied places'),
  ).toBeVisible();
  await button(page, 'Yes, settle it').click();

  const verdicts = await Promise.all(
    phones.map(phone => words(phone.page, /wins the draw/).textContent()),
  );
  const winner = await vote.winnerName();
  expect(vote.names.slice(0, 2)).toContain(winner);
  expect(verdicts).toEqual(phones.map(() => `${winner} wins the draw.`));
  expect(await vote.stored.vote()).toMatchObject({ status: 'settled' });
  await Promise.all(phones.map(phone => expectWinner(phone.page, winner)));
  await expect(words(page, '2 of 2 said yes Won the draw')).toBeVisible();
  await expectAccessible(page);

  await restart();
  await enterResult(page, winner);
  await expect(words(page, /Settling it|We have a winner/)).toBeVisible();
  expect(await heading(page, 'Settling it…').count()).toBe(0);
});

async function coupleWhoTied(server, openPhone) {
  const [maya, alex] = await server.people('Maya', 'Alex');
  const vote = await voteAmong(server, [maya, alex]);
  await vote.changeCards({ 0: { rating: 4.2 }, 1: { rating: 4.8 } });
  await vote.cast(maya, vote.yesTo(0));
  const { page } = await openPhone(maya);
  await enterVote(page);
  await vote.cast(alex, vote.yesTo(1));
  await expectWinner(page, vote.names[1]);
  return { page, vote, alex };
}

test('a couple’s tie goes to the higher rating, and can still be settled once', async ({
  server,
  openPhone,
}) => {
  const { page, vote } = await coupleWhoTied(server, openPhone);
  await expect(
    words(page, '1 of 2 said yes Won the tie: higher rating'),
  ).toBeVisible();

  await confirm(page, 'Settle It', 'Yes, settle it');

  await expect(words(page, '1 of 2 said yes Won the draw')).toBeVisible();
  await expectWinner(page, await vote.winnerName());
  await expect(button(page, 'Settle It')).toBeHidden();
});

test('a tie stands once someone is on the way', async ({
  server,
  openPhone,
}) => {
  const { page, vote, alex } = await coupleWhoTied(server, openPhone);
  await expect(button(page, 'Settle It')).toBeVisible();

  await alex.call('announceOnMyWay', {
    groupId: vote.key.groupId,
    dinnerId: vote.key.voteId,
  });

  await expect(words(page, 'Alex is on the way')).toBeVisible();
  await expect(button(page, 'Settle It')).toBeHidden();
});

test('the starter is told what ending the vote would do, and can switch everyone to the runner-up', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  const { names, cards, cast, yesTo } = await voteAmong(server, [
    maya,
    jonas,
    priya,
  ]);
  await Promise.all([cast(maya, yesTo(2, 6)), cast(jonas, yesTo(2))]);
  const [{ page }, his] = await Promise.all([
    openPhone(maya),
    openPhone(jonas),
  ]);
  await Promise.all([enterVote(page), enterVote(his.page)]);

  await button(page, 'Settle It').click();
  await expect(words(page, `${names[2]} is the clear leader`)).toBeVisible();
  await button(page, 'Not now').click();
  await button(page, 'Close now').click();
  await expect(
    words(
      page,
      `${names[2]} is ahead and would win. 1 person hasn’t voted yet.`,
    ),
  ).toBeVisible();
  await button(page, 'Close the vote').click();
  await expectWinner(his.page, names[2]);
  await expect(button(his.page, /^No table/)).toBeHidden();

  await confirm(page, /^No table/, 'Switch');

  await expectWinner(his.page, names[6]);
  await button(his.page, 'Directions').click();
  await button(his.page, 'Share').click();
  await button(his.page, 'On my way').click();
  await expect(words(page, 'Jonas is on the way')).toBeVisible();
  expect(await his.log()).toMatchObject([
    { kind: 'opened', detail: directionsUrl(cards[6]) },
    { kind: 'shared', detail: expect.stringContaining(names[6]) },
  ]);
});

test('a vote that nobody answered still names a winner, says why and offers a new vote', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas');
  await voteAmong(server, people);
  const { page, setOffline } = await openPhone(people[0]);
  await enterVote(page);
  await confirm(page, 'Live results', 'Back');
  await button(page, 'Live results').click();
  await button(page, 'Settle It').click();
  await expect(
    words(page, 'Nobody has voted, so we’ll draw one of the first 3 places'),
  ).toBeVisible();
  await button(page, 'Not now').click();

  await setOffline(true);
  await confirm(page, 'Close now', 'Close the vote');
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await setOffline(false);
  await button(page, 'Close the vote').click();

  await expect(words(page, 'Nobody voted Won the tie')).toBeVisible();
  await button(page, 'Start a new vote').click();
  await expect(heading(page, 'New vote')).toBeVisible();
});

test('the winner and the standings outlast the vote’s cards', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, [maya, jonas]);
  await vote.cast(maya, vote.yesTo(7));
  await maya.call('closeVote', vote.key);
  await vote.expireCards();
  const { page } = await openPhone(jonas);

  await enterResult(page, vote.names[7]);

  await expectWinner(page, vote.names[7]);
  await expect(button(page, 'Directions')).toBeVisible();
  await expect(standings(page).first()).toHaveAccessibleName(
    `${vote.names[7]}, 1 of 1`,
  );
  await standings(page).first().click();
  await expect(words(page, 'Maya said yes')).toBeVisible();
});
