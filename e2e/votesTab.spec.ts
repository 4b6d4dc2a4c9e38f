import { openVoteIn } from '../dev/testing/fixtures/openVote';
import { button } from './steps/controls';
import {
  addPastWinners,
  hungryCrew,
  openGroup,
  townPlaces,
} from './steps/newVote';
import { expect, test } from './support';

test('Home follows an open vote’s turnout, and keeps its ballot for an offline start', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, group } = await hungryCrew(server);
  const phone = await openPhone(maya);
  const { page } = phone;
  const { cast, stored } = await openVoteIn(server, group.id, jonas);
  await expect(page.getByText('No votes yet. Your turn.')).toBeVisible();
  await cast(jonas, { satOut: true });
  await expect(page.getByText('1 of 3 has voted. Your turn.')).toBeVisible();

  const { cards } = await stored.deck();
  await page.waitForFunction(() =>
    JSON.stringify({ ...localStorage, ...sessionStorage }).includes('satOut'),
  );
  await phone.setOffline(true);
  await phone.restart();
  await button(page, 'Vote in Thursday Crew').click();
  await expect(page.getByText(cards[0].name)).toBeVisible();
});

test('past winners load a page at a time, and survive a place that Google has retired', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const places = townPlaces(25);
  await addPastWinners(server, maya, group, [
    'long-gone',
    ...places.map(place => place.placeId),
  ]);
  const { page } = await openPhone(maya);
  await openGroup(page);

  const rows = button(page, /said yes$/);
  await expect(rows.nth(0)).toContainText('A place that’s gone');
  await expect(rows.nth(1)).toContainText(places[0].name);
  await expect(rows).toHaveCount(10);
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.last().textContent()).toContain(places.at(-1).name);
  }).toPass();
});

test.describe(() => {
  test.use({ ownServer: true });

  test('a photo whose address has expired is looked up again, once', async ({
    server,
    openPhone,
  }) => {
    const { googleStandIn: google } = server;
    google.setSwatches(true);
    const { maya, jonas, group } = await hungryCrew(server);
    await openVoteIn(server, group.id, jonas);
    const photosOn = ({ page }) =>
      page.evaluate(
        origin =>
          [...document.images].filter(
            image => image.src.startsWith(origin) && image.naturalWidth > 0,
          ).length,
        google.origin,
      );
    const deck = (await server.db.decks(group.id).get()).docs[0].data();
    const shown = deck.cards
      .slice(0, 3)
      .filter(card => card.photoRefs.length > 0).length;
    expect(shown).toBeGreaterThan(0);
    const first = await openPhone(jonas);
    await expect.poll(() => photosOn(first)).toBe(shown);

    google.expirePhotos();
    google.resetUsage();
    const second = await openPhone(maya);
    await expect.poll(() => photosOn(second)).toBe(shown);
    expect(google.usage().photos).toBe(shown);
  });
});
