import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { button, checkbox, radio, sheet } from '../steps/controls';
import {
  addMatch,
  addPastWinners,
  hungryCrew,
  interceptStart,
  openGroup,
  openNewVote,
  search,
  townPlaces,
} from '../steps/newVote';
import { expect, shoot, test } from '../support';

async function shootAt(phone, locator, name) {
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  await shoot(phone, name);
}

test('New vote and its sheets', async ({ server, openPhone }) => {
  const { maya } = await hungryCrew(server, {
    priceMax: 2,
    minRating: 4,
    fastFood: 'exclude',
    openNow: true,
  });
  const phone = await openPhone(maya);
  const { page } = phone;
  await openNewVote(page);
  await shootAt(phone, page.getByText('1 vegan'), 'new-vote');

  await button(page, 'All 24 cuisines').click();
  await checkbox(sheet(page, 'What do you fancy?'), 'Korean').click();
  await shoot(phone, 'new-vote-cuisines');
  await button(page, 'Done').click();
  await button(page, 'Ends in 30 min').click();
  await shootAt(phone, radio(page, '24 hours'), 'new-vote-deadline');
  await radio(page, '24 hours').click();
  await shootAt(phone, button(page, /Confirm$/), 'new-vote-meal-time');
  await button(page, /Confirm$/).click();
  await expect(sheet(page, 'When do you eat?')).toBeHidden();

  await phone.setOffline(true);
  await button(page, /^Your own places/).scrollIntoViewIfNeeded();
  await shoot(phone, 'new-vote-offline');
});

test('choosing an address', async ({ server, openPhone }) => {
  const { maya } = await hungryCrew(server);
  const phone = await openPhone(maya, { switchedOn: ['locationDenied'] });
  const { page } = phone;
  await openNewVote(page);
  await shootAt(
    phone,
    button(page, 'Type an address'),
    'new-vote-location-denied',
  );
  await button(page, 'Type an address').click();
  await shootAt(phone, button(page, 'Open Settings'), 'address-empty');
  await search(page, 'Address', 'Market Street');
  await shootAt(phone, page.getByText('Which one?'), 'address-matches');
});

test('own places', async ({ server, openPhone }) => {
  const { maya } = await hungryCrew(server, { fastFood: 'only', radiusKm: 25 });
  const phone = await openPhone(maya);
  const { page } = phone;
  await openNewVote(page);
  await button(page, /^Your own places/).click();
  await shootAt(
    phone,
    page.getByText('Got somewhere in mind?'),
    'own-places-empty',
  );
  await search(page, 'Name of a place', 'ramen');
  await addMatch(page);
  await shoot(phone, 'own-places');
  await button(page, 'Done').click();
  await button(page, 'Start the vote').click();
  await shootAt(
    phone,
    button(page, 'Start without it'),
    'new-vote-own-place-refused',
  );
});

test.describe(() => {
  test.use({ ownServer: true });

  test('building a ballot, and failing to', async ({ server, openPhone }) => {
    const { maya, jonas, group } = await hungryCrew(server, {
      cuisines: ['french'],
      fastFood: 'only',
    });
    const phone = await openPhone(maya);
    const { page } = phone;
    await openNewVote(page);
    const held = new Promise(resolve => interceptStart(page, resolve));
    server.googleStandIn.setFault('unavailable');
    await button(page, 'Start the vote').click();
    await shootAt(
      phone,
      page.getByText('Dealing your ballot'),
      'new-vote-building',
    );
    await (await held).fallback();
    await page.unrouteAll();
    await shootAt(phone, button(page, 'Retry'), 'new-vote-google-down');

    server.googleStandIn.setFault(null);
    await button(page, 'Retry').click();
    await shootAt(phone, button(page, /^(Try|Drop) /), 'new-vote-no-match');
    await button(page, 'Back to the filters').click();
    await openVoteIn(server, group.id, jonas);
    await shootAt(
      phone,
      page.getByText('Jonas has a vote running.'),
      'new-vote-already-open',
    );
  });
});

test('the Votes tab', async ({ server, openPhone }) => {
  const { maya, jonas, group } = await hungryCrew(server);
  const phone = await openPhone(maya);
  const { page } = phone;
  await openGroup(page);
  await shootAt(phone, page.getByText('Where shall we eat?'), 'votes-empty');

  const placeIds = townPlaces(3).map(place => place.placeId);
  await addPastWinners(server, jonas, group, [...placeIds, 'long-gone']);
  await openVoteIn(server, group.id, jonas);
  await expect(button(page, /said yes$/)).toHaveCount(4);
  await shootAt(phone, page.getByText('Your turn.'), 'votes');
});
