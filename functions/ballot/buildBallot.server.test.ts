import { googleAt } from '../../dev/functions/googleAt';
import { startTestServer } from '../../dev/testing';
import {
  failedFilters,
  HOUR,
  isTrading,
  PLACE_LIFETIME,
  servesAnyCuisine,
} from '../../domain';
import {
  aMember,
  aWish,
  center as firstCenter,
  fridayAtSeven,
} from '../../domain/places/testing/samplePlaces';
import { createGoogleClient } from '../google/client';
import { readCachedPlaces } from '../places/placeCache';
import { buildBallot } from './buildBallot';

const friends = [
  ['italian', 'pizza'],
  ['japanese'],
  ['greek'],
  ['mexican', 'chinese'],
  ['african'],
  ['thai', 'french'],
].map(cuisines => aMember({ cuisines }));

let server;
let standIn;
let center = firstCenter;
beforeAll(async () => {
  server = await startTestServer();
  standIn = server.googleStandIn;
});
beforeEach(() => {
  // Each test has a town of its own, with nothing cached.
  center = { ...center, lat: center.lat - 2 };
  server.clock.set(fridayAtSeven);
  standIn.reset();
});
afterAll(() => server.close());

async function build(filters = {}, order = {}, on = server) {
  const built = await buildBallot(on, {
    ...aWish(filters, friends),
    center,
    ...order,
  });
  await built.cached;
  return built;
}

const brokenFilters = (cards, filters, order = {}) =>
  cards.flatMap(card =>
    failedFilters(card, { ...aWish(filters), center, ...order }),
  );
const listingThat = fits => standIn.town.listingsAround(center).find(fits);

test('six friends each get a favourite for two searches and ten photos', async () => {
  standIn.setSwatches(true);
  const { cards, withPhotos, widenedToKm } = await build({ openNow: true });
  expect(
    friends.filter(
      ({ cuisines }) => !cards.some(card => servesAnyCuisine(card, cuisines)),
    ),
  ).toEqual([]);
  expect(widenedToKm).toBeNull();
  expect(standIn.usage()).toMatchObject({
    searches: 2,
    details: 0,
    photos: 10,
    dollars: 0.14,
  });
  expect(
    (await fetch((await withPhotos)[0].photoUrls[0])).headers.get(
      'content-type',
    ),
  ).toBe('image/png');
});

test('phones have no photo to look up before the photos come, and the cache keeps them after', async () => {
  standIn.setSwatches(true);
  const { cards, withPhotos } = await build();
  expect(cards.flatMap(card => card.photoRefs)).toEqual([]);
  const [{ placeId, photoUrls }] = await withPhotos;
  const [cached] = await readCachedPlaces(server, [placeId]);
  expect(cached.photoUrls[0]).toBe(photoUrls[0]);
  expect(cached).not.toHaveProperty('cautions');
});

test('a card whose photo has no picture gives phones nothing to look up', async () => {
  expect(
    (await (await build()).withPhotos).flatMap(card => card.photoRefs),
  ).toEqual([]);
});

test.each([
  { fastFood: 'only', openNow: true },
  { fastFood: 'exclude', cuisines: ['pizza', 'burgers'] },
  { minRating: 4.5, priceMin: 2, priceMax: 2, openNow: true },
  { priceMin: 4, radiusKm: 5 },
  { cuisines: ['japanese'], radiusKm: 25 },
])('strict filters still fill the ballot: %j', async filters => {
  const { cards } = await build(filters);
  expect(cards).toHaveLength(10);
  expect(brokenFilters(cards, filters)).toEqual([]);
  expect(standIn.usage().searches).toBeLessThanOrEqual(6);
});

test('a later meal is not limited to what is open this minute', async () => {
  const filters = { openNow: true, minRating: 4.6 };
  server.clock.set(fridayAtSeven - 14 * HOUR);
  const { cards } = await build(filters);
  expect(brokenFilters(cards, filters)).toEqual([]);
  expect(brokenFilters(cards, filters, { mealAt: server.now() })).toContain(
    'openNow',
  );
});

test('too few places widens the radius once, and says so', async () => {
  const filters = { cuisines: ['african'], radiusKm: 1 };
  const { cards, widenedToKm } = await build(filters);
  expect(widenedToKm).toBe(2);
  expect(brokenFilters(cards, { ...filters, radiusKm: 2 })).toEqual([]);
});

test('steak for a group with a vegan is offered only when nothing else was asked for', async () => {
  const members = [
    aMember({ diets: ['vegan'] }),
    aMember({ cuisines: ['steak'] }),
  ];
  const severities = async cuisines =>
    new Set(
      (await build({ cuisines }, { members })).cards.map(
        card => card.cautions[0]?.severity,
      ),
    );
  expect(await severities(['steak', 'thai'])).toEqual(new Set([undefined]));
  expect(await severities(['steak'])).toEqual(new Set(['conflict']));
});

test('when nothing matches, the filter in the way is named', async () => {
  expect(
    (await build({ cuisines: ['french'], fastFood: 'only' })).failure,
  ).toEqual({ cause: 'noMatch', loosen: 'fastFood' });
  expect(
    (await build({ minRating: 5, radiusKm: 0.5, fastFood: 'only' })).failure,
  ).toEqual({ cause: 'noMatch', loosen: 'rating' });
  expect(standIn.usage().searches).toBeLessThanOrEqual(12);
});

test('an empty Google is no match, not an outage', async () => {
  standIn.setFault('empty');
  expect((await build()).failure).toEqual({
    cause: 'noMatch',
    loosen: 'distance',
  });
});

test('places with missing fields make a ballot, unless a filter needs those fields', async () => {
  standIn.setFault('sparse');
  expect((await build({ priceMax: 2 })).cards).toHaveLength(10);
  expect((await build({ openNow: true })).failure).toEqual({
    cause: 'noMatch',
    loosen: 'openNow',
  });
});

test.each(['unavailable', 'refusing', 'quota', 'slow'])(
  'with Google %s, the area’s cache serves under the same filters until it expires',
  async fault => {
    const impatient = {
      ...server,
      google: createGoogleClient({ ...googleAt(standIn), timeLimit: 200 }),
    };
    await build();
    standIn.setFault(fault);
    const { cards } = await build({ minRating: 4 }, {}, impatient);
    expect(cards).toHaveLength(10);
    expect(brokenFilters(cards, { minRating: 4 })).toEqual([]);

    server.clock.advance(PLACE_LIFETIME);
    expect((await build({}, {}, impatient)).failure).toEqual({
      cause: 'googleUnavailable',
    });
  },
);

test('the starter’s own place leads the ballot, or is refused before any search', async () => {
  const { placeId } = listingThat(
    place =>
      isTrading(place) &&
      place.priceLevel === 3 &&
      brokenFilters([place], {}).length === 0,
  );
  const order = { ownPlaceIds: [placeId, placeId] };
  expect(await build({ priceMax: 2 }, order)).toMatchObject({
    outcome: 'ownPlaceFiltered',
    placeId,
    loosen: 'price',
  });
  expect(standIn.usage()).toMatchObject({ searches: 0, details: 1 });

  const { cards } = await build({}, order);
  expect(cards.map(card => card.placeId).lastIndexOf(placeId)).toBe(0);
  expect(standIn.usage().details).toBe(1);
});

test('an own place that has closed down is refused', async () => {
  const { placeId } = listingThat(place => !isTrading(place));
  await expect(build({}, { ownPlaceIds: [placeId] })).rejects.toMatchObject({
    reason: 'placeGone',
  });
});

test('one diner gets three places, then three others', async () => {
  const solo = { members: [aMember({ cuisines: ['thai'] })], size: 3 };
  const leaveOutIds = (await build({}, solo)).cards.map(card => card.placeId);
  const more = (await build({}, { ...solo, leaveOutIds })).cards.map(
    card => card.placeId,
  );
  expect(new Set([...leaveOutIds, ...more]).size).toBe(6);
});
