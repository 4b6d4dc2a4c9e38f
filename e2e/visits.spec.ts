import { tableAt, totalsOf } from '../dev/testing/fixtures/dinnerTable';
import { openVoteIn } from '../dev/testing/fixtures/openVote';
import { HOUR, MINUTE } from '../domain';
import { button, radio, sheet } from './steps/controls';
import { hungryCrew, runningVote, townPlaces } from './steps/newVote';
import { costField, openHistory, openMemory, pastDinner } from './steps/visits';
import { expect, expectAccessible, test } from './support';

async function decideDinner(server, group, starter) {
  const { key, stored } = await openVoteIn(server, group.id, starter, {
    center: server.center,
  });
  await starter.call('closeVote', key);
  const { winnerPlaceId } = await stored.vote();
  return {
    table: tableAt(server, { groupId: group.id, dinnerId: key.voteId }),
    winner: (await stored.deck()).cards.find(
      card => card.placeId === winnerPlaceId,
    ),
  };
}

test.describe(() => {
  test.use({ ownServer: true });

  test('acceptance 12: a cost of 25, given after dinner, is in the place’s average', async ({
    server,
    openPhone,
  }) => {
    const { maya, jonas, group } = await hungryCrew(server);
    server.clock.advance(-2 * HOUR - MINUTE);
    const { table, winner } = await decideDinner(server, group, jonas);
    await table.following(() => maya.call('announceOnMyWay', table.key));
    server.clock.reset();

    const phone = await openPhone(maya);
    const { page } = phone;
    const question = sheet(page, 'How was it?');
    const card = button(page, /^How was it\?/);
    await expect(question).toContainText(winner.name);
    await expectAccessible(page);
    await button(question, 'Close').click();
    await expect(question).toBeHidden();

    // The sheet rose once. From now on the card waits.
    await phone.restart();
    await card.click();
    await radio(page, 'Packed').click();
    await costField(page).fill('-25');
    await button(page, 'Send').click();
    await expect(question).toContainText('The amount can’t be negative');
    await costField(page).fill('$25');
    await button(question, 'Close').click();
    await expect(question).toBeHidden();
    await card.click();
    await expect(costField(page)).toHaveValue('$25');
    await button(page, 'Send').click();
    await button(page, 'Not now').click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(card).toBeHidden();
    await table.count(maya);

    await openHistory(page);
    await button(page, /Packed · \$25/).click();
    const tile = name => page.getByRole('img', { name });
    await expect(tile('Per person: $25')).toBeVisible();
    await expect(tile('How busy: Packed')).toBeVisible();
    await expect(tile('How loud: nobody has said')).toBeVisible();
    await table.went(jonas, { costPerPerson: 3500 });
    await expect(tile('Per person: $30')).toBeVisible();
  });
});

test('Memory takes "I went" and an answer, leads to a review, and puts the place on a new ballot', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, group } = await hungryCrew(server);
  const { table, winner } = await decideDinner(server, group, jonas);
  await jonas.call('announceOnMyWay', table.key);
  const { page } = await openPhone(maya);
  await openMemory(page);
  await expect(page.getByText('1 went')).toBeVisible();

  await button(page, 'I went').click();
  await expect(page.getByText('2 went')).toBeVisible();
  await button(page, 'How was it?').click();
  await radio(page, 'Lively').click();
  await costField(page).fill('25,00');
  await button(page, 'Send').click();
  await radio(page, '4 stars').click();
  await button(page, /^Post/).click();

  await expect(page.getByText('Lively · $25 each')).toBeVisible();
  await expect(button(page, `${winner.name}, rated 4.0 from us`)).toBeVisible();
  await expectAccessible(page);

  await button(page, `Go again to ${winner.name}`).click();
  await expect(button(page, /^Your own places/)).toContainText(
    '1 on the ballot',
  );
  await button(page, 'Start the vote').click();
  const { cards } = await runningVote(page, server, group);
  expect(cards).toContainEqual(
    expect.objectContaining({ placeId: winner.placeId }),
  );
});

test('history edits answers, removes a visit with undo, and keeps a retired place', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const [place] = townPlaces(1);
  const retired = await pastDinner(server, group, `gone-${group.id}`, 9);
  await retired.went(maya, { busy: 'quiet', costPerPerson: 1800 });
  await pastDinner(server, group, place.placeId, 20, [maya]);
  const phone = await openPhone(maya);
  const { page } = phone;
  await openHistory(page);
  const row = button(page, /A place that’s gone, No longer on Google Maps/);
  const costs = async () => (await totalsOf(server, retired.placeId)).costs;
  async function choose(action) {
    await button(page, 'Options for A place that’s gone').click();
    await button(page, action).click();
  }

  await choose('Edit my answers');
  await expect(costField(page)).toHaveValue('18.00');
  await costField(page).fill('21.50');
  await phone.setOffline(true);
  await button(page, 'Save').click();
  await expect(sheet(page, 'How was it?')).toContainText('You’re offline');
  await phone.setOffline(false);
  await button(page, 'Save').click();
  await expect(row).toContainText('Quiet · $21.50 each');

  await choose(/^Remove from history/);
  await expect(row).toBeHidden();
  await button(page, 'Undo').click();
  await expect(row).toContainText('Quiet · $21.50 each');
  await expect.poll(costs).toMatchObject([{ average: 2150, count: 1 }]);

  await choose(/^Remove from history/);
  await expect.poll(costs).toEqual([]);
  await expect(button(page, /^Options for/)).toHaveAccessibleName(
    `Options for ${place.name}`,
  );
});
