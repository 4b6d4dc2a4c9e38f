import { storeReviews } from '../dev/testing/fixtures/storeReviews';
import { button, checkbox, radio } from './steps/controls';
import { hungryCrew, openNewVote, runningVote, search } from './steps/newVote';
import {
  giveFavourites,
  openPlace,
  openSaved,
  reviewCards,
  reviewText,
  wellKnownPlaces,
} from './steps/places';
import { openHistory } from './steps/visits';
import { words } from './steps/voting';
import { expect, expectAccessible, test } from './support';

// Reviews are public, so these keep theirs from other journeys.
test.use({ ownServer: true });

const [place, ...otherPlaces] = wellKnownPlaces;

async function phoneAtPlace(server, openPhone, person) {
  await giveFavourites(server, person, [place]);
  const phone = await openPhone(person);
  await openSaved(phone.page);
  await openPlace(phone.page, place.name);
  return phone;
}

test('a place’s page has its week and its links, and looks up a photo only when it is shown', async ({
  server,
  openPhone,
}) => {
  server.googleStandIn.setSwatches(true);
  // With no group, Home would look up photos of its own.
  const { maya } = await hungryCrew(server);
  const phone = await phoneAtPlace(server, openPhone, maya);
  const { page } = phone;
  const photosBilled = () => server.googleStandIn.usage().photos;

  await expect(words(page, /^Photo by A. Diner$/)).toBeVisible();
  await expect(words(page, 'No reviews yet')).toBeVisible();
  expect(photosBilled()).toBe(1);
  await button(page, /^Photo 1 of/).click();
  await expect(button(page, /^Photo 2 of/)).toBeVisible();
  await expect.poll(photosBilled).toBe(2);

  await button(page, /The week’s hours$/).click();
  const days = page.getByRole('list', { name: 'Hours' }).getByRole('listitem');
  await expect(days).toHaveCount(7);
  await expect(days.filter({ hasText: 'Today' })).toHaveCount(1);

  for (const link of ['Call', 'Website', 'Directions']) {
    await button(page, link).click();
  }
  const opened = (await phone.log()).filter(({ kind }) => kind === 'opened');
  expect(opened.map(({ detail }) => detail)).toEqual([
    expect.stringMatching(/^tel:\+\d+$/),
    place.website,
    expect.stringContaining(`destination_place_id=${place.placeId}`),
  ]);
  await expectAccessible(page);
  expect(server.googleStandIn.usage()).toMatchObject({ details: 1, photos: 2 });
});

test('a review is written, read by a stranger, edited and deleted, and no typing is lost on the way', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const phone = await phoneAtPlace(server, openPhone, maya);
  const { page } = phone;
  const reader = (await phoneAtPlace(server, openPhone, jonas)).page;

  await button(page, 'Write one').click();
  await reviewText(page).fill('x'.repeat(1001));
  await button(page, 'Post review').click();
  await expect(words(page, 'Choose from 1 to 5 stars')).toBeVisible();
  await expect(words(page, 'Keep it to 1,000 characters')).toBeVisible();

  const typed = '  Get the <b>broth</b>.  ';
  await reviewText(page).fill(typed);
  await radio(page, '4 stars').click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await phone.setOffline(true);
  await button(page, 'Post review').click();
  await expect(words(page, 'Try again when you’re connected')).toBeVisible();
  await phone.setOffline(false);
  await expect(reviewText(page)).toHaveValue(typed);
  await button(page, 'Post review').click();

  await expect(reviewCards(page)).toContainText(['Maya (you)']);
  await expect(reviewCards(reader)).toHaveText([
    /Maya.*Get the <b>broth<\/b>\.$/,
  ]);
  await expect(reviewCards(reader).getByRole('img')).toHaveAccessibleName(
    '4 out of 5 stars',
  );

  await button(page, 'Edit yours').click();
  await expect(reviewText(page)).toHaveValue(typed.trim());
  await reviewText(page).fill('Even better the second time.');
  await radio(page, '5 stars').click();
  await button(page, 'Save review').click();
  await expect(reviewCards(reader)).toHaveText([/edited.*Even better/]);

  await button(page, 'Options for your review').click();
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(words(reader, 'No reviews yet')).toBeVisible();
  await expect(button(page, 'Write one')).toBeVisible();
});

test('reviews come a page at a time with mine first, and one can be reported and its author blocked', async ({
  server,
  openPhone,
}) => {
  const [maya, rex] = await server.people('Maya', 'Rex');
  await storeReviews(server, place.placeId, [
    { userId: rex.uid, authorName: 'Rex', text: 'Cheap watches here!' },
    ...Array(12).fill({}),
    { userId: maya.uid, authorName: 'Maya' },
  ]);
  const { page } = await phoneAtPlace(server, openPhone, maya);

  await expect(reviewCards(page)).toHaveCount(11);
  await expect(reviewCards(page).first()).toContainText('Maya (you)');
  await button(page, 'Older reviews').click();
  await expect(reviewCards(page)).toHaveCount(14);

  await button(page, 'Options for Rex’s review').click();
  await button(page, 'Report review').click();
  await radio(page, 'Spam or a scam').click();
  await button(page, 'Send report').click();
  await expect(words(page, 'Report sent')).toBeVisible();
  const reports = await server.db.reports().get();
  expect(reports.docs.map(report => report.data())).toMatchObject([
    { authorId: rex.uid, text: 'Cheap watches here!' },
  ]);

  await button(page, 'Options for Rex’s review').click();
  await button(page, 'Block Rex').click();
  await button(page, 'Block').click();
  await expect(reviewCards(page)).toHaveCount(13);
  await expect(words(page, 'Cheap watches')).toBeHidden();
});

test('a favourite made offline outlives a restart, can be removed and brought back, and goes on a ballot', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const [older, retired] = otherPlaces;
  await giveFavourites(server, maya, [older, retired]);
  server.googleStandIn.retire(retired.placeId);
  const storedIds = async () =>
    (
      await server.db.favourites(maya.uid).orderBy('addedAt', 'desc').get()
    ).docs.map(({ id }) => id);
  const phone = await openPhone(maya);
  const { page } = phone;
  async function openPicker() {
    await openNewVote(page);
    await button(page, /^Your own places/).click();
    await expect(words(page, 'Your favourites')).toBeVisible();
  }

  await openPicker();
  await search(page, 'Name of a place', place.name);
  await openPlace(page, place.name);
  await phone.setOffline(true);
  await checkbox(page, 'Favourite').check();
  await phone.restart();
  await openSaved(page);
  await expect(checkbox(page, `Favourite: ${place.name}`)).toBeChecked();
  expect(await storedIds()).toHaveLength(2);
  await phone.setOffline(false);
  const all = [place, older, retired].map(({ placeId }) => placeId);
  await expect.poll(storedIds).toEqual(all);

  await checkbox(page, `Favourite: ${older.name}`).click();
  await expect(page.getByRole('article', { name: older.name })).toBeHidden();
  await expect.poll(storedIds).not.toContain(older.placeId);
  await button(page, 'Undo').click();
  await expect.poll(storedIds).toEqual(all);
  await expectAccessible(page);

  await openPlace(page, 'A place that’s gone');
  await expect(words(page, 'no longer lists this place')).toBeVisible();
  await expect(button(page, 'Directions')).toBeHidden();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await openPicker();
  await button(page, `Add ${place.name}`).click();
  await button(page, 'Done').click();
  await button(page, /^Start the vote/).click();
  expect((await runningVote(page, server, group)).vote.placeIds).toContain(
    place.placeId,
  );
});

test('offline, a heart beyond the first page is as last seen, and never guessed to be empty', async ({
  server,
  openPhone,
}) => {
  const { maya } = await hungryCrew(server);
  const [plain, unseen] = otherPlaces;
  // More than the Saved tab reads ahead on the way to History.
  const newer = Array.from({ length: 50 }, (_, n) => ({ placeId: `new${n}` }));
  await giveFavourites(server, maya, [...newer, place, unseen]);
  for (const { placeId } of [place, plain, unseen]) {
    await maya.call('addVisit', { placeId });
  }
  const phone = await openPhone(maya);
  const { page } = phone;
  async function expectHeart({ name }, state) {
    await openPlace(page, name);
    await expect(checkbox(page, 'Favourite')).toHaveAttribute(
      'aria-checked',
      state,
    );
    await button(page, 'Back').click();
  }

  await openHistory(page);
  await expectHeart(place, 'true');
  await expectHeart(plain, 'false');
  await expect
    .poll(() => page.evaluate(() => Object.values(sessionStorage).join()))
    .toContain(`${plain.placeId}\\":null`);
  await phone.setOffline(true);
  await phone.restart();
  await openHistory(page);
  await expectHeart(place, 'true');
  await expectHeart(plain, 'false');
  await expectHeart(unseen, 'mixed');
});
