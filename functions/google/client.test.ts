import { googleAt } from '../../dev/functions/googleAt';
import { startGoogleStandIn } from '../../dev/google';
import { center } from '../../domain/places/testing/samplePlaces';
import { createGoogleClient } from './client';

const anything = {
  method: 'text',
  text: 'restaurant',
  type: 'restaurant',
  onlyThatType: true,
  openNow: false,
  minRating: 0,
  center,
  radiusKm: 2,
};

let standIn;
let google;
beforeAll(async () => {
  standIn = await startGoogleStandIn();
  google = createGoogleClient(googleAt(standIn));
});
afterEach(() => standIn.reset());
afterAll(() => standIn.close());

const search = async (changes = {}) =>
  (await google.search({ ...anything, ...changes }, 0)).places;

test('a search costs the Enterprise price and no more', async () => {
  expect(await search()).toHaveLength(20);
  expect(standIn.usage()).toMatchObject({
    bySku: { 'Text Search Enterprise': 1 },
    dollars: 0.035,
  });
});

test('a minimum of 4.2 is not let round up to 4.5', async () => {
  const ratings = (await search({ minRating: 4.2 })).map(place => place.rating);
  expect(ratings.some(rating => rating >= 4.2 && rating < 4.5)).toBe(true);
});

test('prices go by name', async () => {
  const places = await search({ prices: { min: 3, max: 3 } });
  expect(new Set(places.map(place => place.priceLevel))).toEqual(new Set([3]));
});

test('no match is an empty list, and missing fields stay unknown', async () => {
  standIn.setFault('empty');
  expect(await search()).toEqual([]);
  standIn.setFault('sparse');
  expect((await search())[0]).toMatchObject({
    address: '',
    photoRefs: [],
    rating: undefined,
    priceLevel: undefined,
    periods: undefined,
  });
});

test.each([
  ['unavailable', 'UNAVAILABLE', 'UNKNOWN_ERROR'],
  ['refusing', 'SERVICE_DISABLED', 'REQUEST_DENIED'],
  ['quota', 'RATE_LIMIT_EXCEEDED', 'OVER_QUERY_LIMIT'],
])(
  'Google %s is a failure, not an empty answer',
  async (fault, code, geocodeCode) => {
    standIn.setFault(fault);
    await expect(search()).rejects.toMatchObject({
      reason: 'googleUnavailable',
      code,
    });
    await expect(google.geocode('Market Street')).rejects.toMatchObject({
      code: geocodeCode,
    });
  },
);

test('Google is given up on at the time limit', async () => {
  standIn.setFault('slow');
  const impatient = createGoogleClient({ ...googleAt(standIn), timeLimit: 20 });
  await expect(impatient.search(anything, 0)).rejects.toMatchObject({
    code: 'NO_ANSWER',
  });
});

test('a retired place is gone, but a wrong key retires nothing', async () => {
  const [place] = await search();
  expect(await google.place(place.placeId, 0)).toEqual(place);
  const locked = createGoogleClient({ ...googleAt(standIn), apiKey: 'wrong' });
  await expect(locked.place(place.placeId, 0)).rejects.toMatchObject({
    code: 'API_KEY_INVALID',
  });
  standIn.retire(place.placeId);
  expect(await google.place(place.placeId, 0)).toBeUndefined();
});
