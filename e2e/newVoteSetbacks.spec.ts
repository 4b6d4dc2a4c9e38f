import { openVoteIn } from '../dev/testing/fixtures/openVote';
import { button, radio } from './steps/controls';
import {
  addOwnPlace,
  hungryCrew,
  interceptStart,
  openNewVote,
  runningVote,
} from './steps/newVote';
import { expect, test } from './support';

const NO_MATCH = { name: 'No places match—loosen filters' };

test('when nothing matches, one tap loosens the filter to blame and keeps the rest', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server, {
    cuisines: ['french'],
    fastFood: 'only',
    minRating: 3.5,
  });
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await button(page, 'Start the vote').click();
  await expect(page.getByRole('heading', NO_MATCH)).toBeVisible();
  await button(page, /^(Try|Drop) /).click();

  const { filters } = (await runningVote(page, server, group)).vote;
  expect(filters.minRating).toBe(3.5);
  expect([
    [[], 'only'],
    [['french'], 'include'],
  ]).toContainEqual([filters.cuisines, filters.fastFood]);
});

test('an own place that fails a filter is named, and the filter eased to let it in', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server, {
    fastFood: 'exclude',
    radiusKm: 25,
  });
  const { page } = await openPhone(maya);
  await openNewVote(page);
  const name = await addOwnPlace(page, 'Rocket Patty');
  await button(page, 'Start the vote').click();
  await expect(
    page.getByText('Your fast food filter rules it out.'),
  ).toBeVisible();
  await expect(page.getByText(name)).toBeVisible();
  await button(page, 'Drop the fast food filter').click();

  const { vote, cards } = await runningVote(page, server, group);
  expect(vote.filters.fastFood).toBe('include');
  expect(cards.map(card => card.name)).toContain(name);
});

test('an own place that fails a filter can be left off instead', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server, { fastFood: 'exclude' });
  const { page } = await openPhone(maya);
  await openNewVote(page);
  const name = await addOwnPlace(page, 'Rocket Patty');
  await button(page, 'Start the vote').click();
  await button(page, 'Start without it').click();

  const { vote, cards } = await runningVote(page, server, group);
  expect(vote.filters.fastFood).toBe('exclude');
  expect(cards.map(card => card.name)).not.toContain(name);
});

test('offline, Start waits for a connection and the choices are kept', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const phone = await openPhone(maya);
  const { page } = phone;
  await openNewVote(page);
  await phone.setOffline(true);
  await radio(page, '4.0+').click();
  await expect(
    page.getByText('Finding places needs a connection'),
  ).toBeVisible();
  await expect(button(page, 'Start the vote')).toBeDisabled();

  await phone.setOffline(false);
  await button(page, 'Start the vote').click();
  expect((await runningVote(page, server, group)).vote.filters.minRating).toBe(
    4,
  );
});

test('a starter who is beaten to it is taken to the other’s vote', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, group } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await interceptStart(page, async route => {
    await openVoteIn(server, group.id, jonas);
    await route.fallback();
  });
  await button(page, 'Start the vote').click();

  await expect(page.getByText('Someone beat you to it')).toBeVisible();
  expect((await runningVote(page, server, group)).vote.starterId).toBe(
    jonas.uid,
  );
});

test('a request that never arrives is retried, and a lost reply leads to the vote it started', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await interceptStart(page, route => route.abort());
  await button(page, 'Start the vote').click();
  await expect(page.getByRole('alert')).toContainText(
    'couldn’t reach Tallyfork',
  );

  const retried = new Promise(resolve => interceptStart(page, resolve));
  await button(page, 'Retry').click();
  const request = await retried;
  await request.fetch();
  await request.abort();
  expect((await runningVote(page, server, group)).vote.starterId).toBe(
    maya.uid,
  );
});

test.describe('when Google fails', () => {
  test.use({ ownServer: true });

  test('the true cause is given, the choices are kept, and Retry works', async ({
    server,
    openPhone,
  }) => {
    const { maya, group } = await hungryCrew(server);
    const { page } = await openPhone(maya);
    await openNewVote(page);
    await radio(page, '4.0+').click();
    server.googleStandIn.setFault('unavailable');
    await button(page, 'Start the vote').click();
    await expect(page.getByRole('heading', NO_MATCH)).toBeVisible();
    await expect(page.getByText('Google Maps isn’t answering')).toBeVisible();

    await button(page, 'Back to the filters').click();
    await expect(radio(page, '4.0+')).toBeChecked();
    await button(page, 'Start the vote').click();
    await expect(button(page, 'Retry')).toBeVisible();
    server.googleStandIn.setFault(null);
    await button(page, 'Retry').click();
    expect(
      (await runningVote(page, server, group)).vote.filters.minRating,
    ).toBe(4);
  });
});
