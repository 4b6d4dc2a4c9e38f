import { range } from 'es-toolkit';
import { startGoogleStandIn } from '.';
import { HOUR, pickBallot } from '../../domain';
import {
  aWish,
  center,
  fridayAtSeven,
  period,
} from '../../domain/places/testing/samplePlaces';
import { periodsFromOsm } from './towns/osmHours';

const circle = (radius = 2000) => ({
  circle: { center: { latitude: center.lat, longitude: center.lng }, radius },
});
const pizza = { textQuery: 'pizza' };
const around = { locationRestriction: circle() };

let standIn;
beforeAll(async () => {
  standIn = await startGoogleStandIn();
});
afterEach(() => standIn.reset());
afterAll(() => standIn.close());

async function post(path, body, mask = 'places.id') {
  const response = await fetch(standIn.origin + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Goog-Api-Key': standIn.apiKey,
      ...(mask && { 'X-Goog-FieldMask': mask }),
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

const search = (method, body, mask?) =>
  post(`/v1/places:search${method}`, body, mask);

test.each([
  ['no mask', 'Text', pizza, ''],
  ['a mask without its prefix', 'Text', pizza, 'id'],
  ['a circle as a text restriction', 'Text', { ...pizza, ...around }, '*'],
  [
    'a free price level',
    'Text',
    { ...pizza, priceLevels: ['PRICE_LEVEL_FREE'] },
    '*',
  ],
  ['a rating in a nearby search', 'Nearby', { ...around, minRating: 4 }, '*'],
  [
    'a radius over 50 km',
    'Nearby',
    { locationRestriction: circle(50_001) },
    '*',
  ],
  [
    'a type that only replies carry',
    'Nearby',
    { ...around, includedTypes: ['food'] },
    '*',
  ],
  [
    'a type on both sides',
    'Nearby',
    { ...around, includedTypes: ['deli'], excludedTypes: ['deli'] },
    '*',
  ],
])('%s is refused as Google refuses it', async (_, method, body, mask) => {
  expect((await search(method, body, mask)).error).toMatchObject({
    code: 400,
    status: 'INVALID_ARGUMENT',
  });
});

test('only masked fields come back, and no match is an empty object', async () => {
  expect(await search('Text', { ...pizza, pageSize: 1 })).toEqual({
    places: [{ id: expect.any(String) }],
  });
  expect(await search('Text', { textQuery: 'haberdashery' })).toEqual({});
});

test('a page token belongs to its request, and pages stop at 60', async () => {
  const page = (pageToken?, textQuery = 'restaurant') =>
    search('Text', { textQuery, pageToken }, 'places.id,nextPageToken');
  const { nextPageToken } = await page();
  expect((await page(nextPageToken, 'pizza')).error.code).toBe(400);
  const third = await page((await page(nextPageToken)).nextPageToken);
  expect(third.places).toHaveLength(20);
  expect(third.nextPageToken).toBeUndefined();
});

test('other types come through unless the search is strict', async () => {
  const asDeli = { ...pizza, includedType: 'deli' };
  expect((await search('Text', asDeli)).places).toHaveLength(20);
  expect(
    await search('Text', { ...asDeli, strictTypeFiltering: true }),
  ).toEqual({});
});

test('the controls work over HTTP', async () => {
  await search('Nearby', around);
  expect(await post('/control', { fault: 'quota' })).toMatchObject({
    fault: 'quota',
    usage: { searches: 1, dollars: 0.032 },
  });
  expect((await search('Nearby', around)).error.status).toBe(
    'RESOURCE_EXHAUSTED',
  );
});

test('the sample town has every awkward case', () => {
  const listings = standIn.town.listingsAround(center);
  const cases = {
    unrated: place => !place.rating,
    unpriced: place => !place.priceLevel,
    noHours: place => !place.periods,
    noPhotos: place => place.photoCount === 0,
    closedDown: place => place.businessStatus === 'CLOSED_PERMANENTLY',
    alwaysOpen: place => place.periods?.some(({ close }) => !close),
    pastSaturday: place =>
      place.periods?.some(({ open, close }) => open.day > close?.day),
  };
  expect(
    Object.keys(cases).filter(name => !listings.some(cases[name])),
  ).toEqual([]);
});

test.each(['exclude', 'only'])(
  'the sample town fills a ballot at every hour with fast food set to %s',
  fastFood => {
    const places = standIn.town.listingsAround(center);
    const sizes = range(24).map(
      hours =>
        pickBallot({
          ...aWish({ openNow: true, fastFood }),
          places,
          mealAt: fridayAtSeven + hours * HOUR,
        }).length,
    );
    expect(new Set(sizes)).toEqual(new Set([10]));
  },
);

test.each([
  ['Sa 18:00-02:00', [period([6, 18], [0, 2])]],
  ['24/7', [period([0, 0])]],
  ['"temporarily closed"', undefined],
])('OpenStreetMap’s %s becomes Google’s periods', (text, periods) => {
  expect(periodsFromOsm(text)).toEqual(periods);
});
