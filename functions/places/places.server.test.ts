import { startTestServer } from '../../dev/testing';
import { HOUR, PLACE_LIFETIME } from '../../domain';
import { center } from '../../domain/places/testing/samplePlaces';
import { spendAllowance } from '../core/rateLimit';
import { allowances } from './allowances';

let server;
let standIn;
let maya;
let jonas;
let unusedIds;
beforeAll(async () => {
  server = await startTestServer();
  standIn = server.googleStandIn;
  [maya, jonas] = await server.people('Maya', 'Jonas');
  unusedIds = standIn.town
    .listingsAround({ lat: 10, lng: 10 })
    .filter(listing => listing.photoCount > 1)
    .map(listing => listing.placeId);
});
afterEach(() => {
  server.clock.reset();
  standIn.reset();
});
afterAll(() => server.close());

const load = (...placeIds) => maya.call('loadPlaces', { placeIds });

async function cachedPlaceId() {
  const placeId = unusedIds.pop();
  await load(placeId);
  standIn.resetUsage();
  return placeId;
}

describe('findAddress', () => {
  test('gives matches to confirm, each rounded to about 100 m', async () => {
    const { matches } = await maya.call('findAddress', {
      text: '  MARKET street ',
    });
    expect(matches).toHaveLength(3);
    expect(matches[0].label).toMatch(/Market Street/);
    expect(String(matches[0].center.lat)).toMatch(/^37\.\d{1,3}$/);
  });

  test('tells an unknown address from a failing Google', async () => {
    await expect(
      maya.call('findAddress', { text: 'nowhere&key=x' }),
    ).rejects.toMatchObject({ reason: 'addressNotFound' });
    standIn.setFault('quota');
    await expect(
      maya.call('findAddress', { text: 'Market Street' }),
    ).rejects.toMatchObject({ reason: 'googleUnavailable' });
  });
});

test('a place found by name is cached, and a closed one is not offered', async () => {
  const { places } = await maya.call('searchPlaces', {
    text: 'rocket patty',
    center,
  });
  expect(places[0].name).toMatch(/^Rocket Patty/);
  expect((await load(places[0].placeId)).places).toEqual([places[0]]);
  expect(standIn.usage()).toMatchObject({ searches: 1, details: 0 });

  const closed = standIn.town
    .listingsAround(center)
    .find(place => place.businessStatus !== 'OPERATIONAL');
  const offered = await maya.call('searchPlaces', {
    text: closed.name,
    center,
  });
  expect(offered.places.map(place => place.placeId)).not.toContain(
    closed.placeId,
  );
});

describe('loadPlaces', () => {
  test('asks Google once in 72 hours', async () => {
    const placeId = await cachedPlaceId();
    server.clock.advance(PLACE_LIFETIME - HOUR);
    await load(placeId);
    expect(standIn.usage().details).toBe(0);
    server.clock.advance(HOUR);
    await load(placeId, placeId);
    expect(standIn.usage().details).toBe(1);
  });

  test('survives a place that Google has retired', async () => {
    const [kept, retired] = unusedIds.splice(0, 2);
    standIn.retire(retired);
    expect(await load(retired, kept)).toMatchObject({
      places: [{ placeId: kept }],
      retiredIds: [retired],
    });
  });

  test('gives what is cached when Google fails, and calls nothing retired', async () => {
    const [cached, missing] = [await cachedPlaceId(), unusedIds.pop()];
    standIn.setFault('refusing');
    expect(await load(cached, missing)).toMatchObject({
      places: [{ placeId: cached }],
      retiredIds: [],
    });
    await expect(load(missing)).rejects.toMatchObject({
      reason: 'googleUnavailable',
    });
  });
});

describe('lookUpPhoto', () => {
  let placeId;
  beforeEach(async () => {
    placeId = await cachedPlaceId();
    standIn.setSwatches(true);
  });

  const urlFor = async (person, request = {}) =>
    (await person.call('lookUpPhoto', { placeId, index: 0, ...request })).url;

  test('one look-up serves everyone, at the same moment or later', async () => {
    const [first, second, other] = await Promise.all([
      urlFor(maya),
      urlFor(jonas),
      urlFor(maya, { index: 1 }),
    ]);
    expect([
      second,
      await urlFor(jonas),
      await urlFor(jonas, { index: 1 }),
    ]).toEqual([first, first, other]);
    expect((await fetch(first)).ok).toBe(true);
    expect(standIn.usage().photos).toBe(2);
  });

  test('an expired photo is renewed once for everyone, then gives way to artwork', async () => {
    const failedUrl = await urlFor(maya);
    standIn.expirePhotos();
    standIn.resetUsage();
    const renewed = await urlFor(maya, { failedUrl });
    expect((await fetch(renewed)).ok).toBe(true);
    expect(await urlFor(jonas, { failedUrl })).toBe(renewed);
    expect(await urlFor(jonas, { failedUrl: renewed })).toBeNull();
    expect(standIn.usage()).toMatchObject({ photos: 1, dollars: 0.007 });
  });

  test('a failing Google means artwork for now, not for good', async () => {
    standIn.setFault('unavailable');
    expect(await urlFor(maya)).toBeNull();
    standIn.setFault(null);
    expect(await urlFor(maya)).toEqual(expect.any(String));
  });

  test('a place or photo that we do not hold costs nothing', async () => {
    expect(await urlFor(maya, { index: 9 })).toBeNull();
    expect(await urlFor(maya, { placeId: unusedIds.pop() })).toBeNull();
    expect(standIn.usage().dollars).toBe(0);
  });
});

test.each([
  [
    'findAddress',
    allowances.addresses,
    async () => ({ text: 'Market Street' }),
  ],
  ['searchPlaces', allowances.names, async () => ({ text: 'ramen', center })],
  [
    'loadPlaces',
    allowances.details,
    async () => ({ placeIds: [unusedIds.pop()] }),
  ],
  [
    'lookUpPhoto',
    allowances.photos,
    async () => ({ placeId: await cachedPlaceId(), index: 0 }),
  ],
])(
  '%s spends nothing for the signed-out, or past the day’s allowance',
  async (action, allowance, makeInput) => {
    const spender = await server.person({ name: 'Sam' });
    server.clock.set(Math.ceil(server.now() / allowance.per) * allowance.per);
    const input = await makeInput();
    await spendAllowance(
      server,
      `${action}/${spender.uid}`,
      allowance,
      allowance.max,
    );
    await expect(spender.call(action, input)).rejects.toMatchObject({
      reason: 'tooOften',
    });
    await expect(server.caller({})(action, input)).rejects.toMatchObject({
      reason: 'signedOut',
    });
    expect(standIn.usage().dollars).toBe(0);
  },
);
