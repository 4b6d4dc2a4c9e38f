import { freshId } from '../../dev/testing';
import { storeReviews } from '../../dev/testing/fixtures/storeReviews';
import { aPlace } from '../../domain/places/testing/samplePlaces';
import { cachePlaces } from '../../functions/places/placeCache';
import { button, radio } from '../steps/controls';
import { hungryCrew, openNewVote } from '../steps/newVote';
import {
  giveFavourites,
  openPlace,
  openSaved,
  reviewCards,
  reviewText,
} from '../steps/places';
import { openHistory } from '../steps/visits';
import { words } from '../steps/voting';
import { expect, shoot, test } from '../support';

const reviews = [
  {
    authorName: 'Priya',
    stars: 5,
    text: 'The mushroom broth is fully vegan and the best thing on the menu.',
  },
  { authorName: 'Sam', stars: 4, text: 'Go before seven or you will queue.' },
  {
    authorName: 'Alexandria Featherstonehaugh-Okonkwo',
    stars: 3,
    text: 'Good food, but we had to shout.\n\nAsk for a table at the back.',
  },
  { authorName: 'Jonas', stars: 5, text: '' },
];

async function shootAt(phone, text, name) {
  await expect(words(phone.page, text).first()).toBeVisible();
  await expect(
    phone.page.getByRole('progressbar', { name: 'Loading' }),
  ).toHaveCount(0);
  await shoot(phone, name);
}

async function regular(server, openPhone) {
  const { maya } = await hungryCrew(server);
  const places = await Promise.all(
    ['ramen', 'pizza', 'taco'].map(async text => {
      const found = await maya.call('searchPlaces', {
        text,
        center: server.center,
      });
      return found.places.find(
        each => each.periods && each.photoRefs.length > 1,
      );
    }),
  );
  await giveFavourites(server, maya, places);
  return { phone: await openPhone(maya), place: places[0] };
}

test('a place and its reviews', async ({ server, openPhone }) => {
  const { phone, place } = await regular(server, openPhone);
  const { page } = phone;
  await storeReviews(server, place.placeId, reviews);
  await server.db
    .placeTotals()
    .doc(place.placeId)
    .set({
      answerCount: 9,
      busy: { packed: 7, moderate: 2 },
      noise: { 2: 9 },
      costs: { USD: { sum: 22500, count: 9 } },
    });
  await openSaved(page);
  await openPlace(page, place.name);
  await shootAt(phone, 'mushroom broth', 'place');
  await button(page, /The week’s hours$/).click();
  await shootAt(phone, 'Today', 'place-hours');
  await reviewCards(page).last().scrollIntoViewIfNeeded();
  await shoot(phone, 'place-reviews');
  await button(page, 'Write one').click();
  await radio(page, '4 stars').click();
  await reviewText(page).fill('Rich broth, quick service. Get the extra egg.');
  await shoot(phone, 'place-review-editor');
});

test('a place’s photos', async ({ server, openPhone }) => {
  server.googleStandIn.setSwatches(true);
  const { phone, place } = await regular(server, openPhone);
  await openSaved(phone.page);
  await openPlace(phone.page, place.name);
  await shootAt(phone, /^1 \/ /, 'place-photos');
});

test('favourites', async ({ server, openPhone }) => {
  const { phone, place } = await regular(server, openPhone);
  const { page } = phone;
  await openSaved(page);
  await shootAt(phone, place.name, 'saved-favourites');
  await page.getByRole('tab', { name: 'Home' }).click();
  await openNewVote(page);
  await button(page, /^Your own places/).click();
  await shootAt(phone, 'Your favourites', 'saved-on-a-ballot');
});

test('little or nothing to show', async ({ server, openPhone }) => {
  const maya = await server.person({ tastes: { allergens: ['soy'] } });
  const phone = await openPhone(maya);
  const { page } = phone;
  await openSaved(page);
  await shootAt(phone, 'No favourites yet', 'saved-empty');

  const bare = aPlace(freshId(), {
    name: 'Auntie Lin’s Hand-Pulled Noodles and Dumpling House',
    types: ['dumpling_restaurant'],
    fetchedAt: server.now(),
  });
  await cachePlaces(server, [bare]);
  await giveFavourites(server, maya, [bare, { placeId: 'retired' }]);
  await storeReviews(server, 'retired', reviews.slice(1, 2));
  await openPlace(page, bare.name);
  await shootAt(phone, 'No reviews yet', 'place-bare');
  await button(page, 'Back').click();
  await openPlace(page, 'A place that’s gone');
  await shootAt(phone, 'Go before seven', 'place-retired');

  await phone.setOffline(true);
  await phone.restart();
  await openSaved(page);
  await openPlace(page, bare.name);
  await shootAt(phone, 'back online', 'place-offline');
});

test('a place that is slow, and then fails', async ({ server, openPhone }) => {
  const { maya } = await hungryCrew(server);
  await maya.call('addVisit', { placeId: 'unknown' });
  server.googleStandIn.setFault('unavailable');
  const phone = await openPhone(maya);
  const { page } = phone;
  await openHistory(page);
  await shootAt(phone, 'Its name didn’t load', 'history-error');
  await button(page, /^A restaurant/).click();
  await shootAt(phone, 'That didn’t load', 'place-error');
  await page.route('**/api', () => {});
  await button(page, 'Retry').click();
  await shoot(phone, 'place-loading');
});
