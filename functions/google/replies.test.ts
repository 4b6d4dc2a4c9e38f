import { readFileSync } from 'node:fs';
import path from 'node:path';
import { googleAt } from '../../dev/functions/googleAt';
import { serve } from '../../dev/stack/serve';
import { center } from '../../domain/places/testing/samplePlaces';
import { createGoogleClient } from './client';

const recordings = process.env.TALLYFORK_GOOGLE_REPLIES;
const byName = { method: 'name', text: 'dinner', center, radiusKm: 2 };

let reply;
let server;
let google;
beforeAll(async () => {
  server = await serve((_, response) =>
    response.writeHead(JSON.parse(reply).error?.code ?? 200).end(reply),
  );
  google = createGoogleClient(
    googleAt({ origin: server.origin, apiKey: 'key' }),
  );
});
afterAll(() => server.close());

test('an unreadable field is dropped, and so is a link that is not to the web', async () => {
  reply = JSON.stringify({
    displayName: { text: 'Pleat' },
    location: { latitude: 51.48 },
    rating: 0,
    priceLevel: 'PRICE_LEVEL_FREE',
    websiteUri: 'file:///menu.pdf',
    photos: [
      {
        name: 'places/a/photos/b',
        authorAttributions: [{ displayName: 'Ada', uri: '//maps.example/ada' }],
      },
    ],
  });
  expect(await google.place('a', 0)).toMatchObject({
    lng: 0,
    rating: undefined,
    priceLevel: undefined,
    website: undefined,
    photoCredits: [{ name: 'Ada', url: 'https://maps.example/ada' }],
  });
});

// Google's own replies may not be kept in the repository.
(recordings ? describe : describe.skip)(
  'replies recorded from Google (TALLYFORK_GOOGLE_REPLIES)',
  () => {
    function replaying(name) {
      reply = readFileSync(path.join(recordings, `${name}.json`), 'utf8');
      return google;
    }

    test('a text search keeps its prices, photos and hours past midnight', async () => {
      const { places } = await replaying('places-search-text').search(
        byName,
        0,
      );
      const wraps = ({ open, close }) => open.day === 6 && close.day === 0;
      expect(places).toHaveLength(20);
      expect(places.filter(place => !place.priceLevel)).toHaveLength(1);
      expect(places.filter(place => place.periods?.some(wraps))).toHaveLength(
        16,
      );
      expect(places.map(place => place.photoRefs)).toEqual(
        JSON.parse(reply).places.map(({ photos = [] }) =>
          photos.map(photo => photo.name),
        ),
      );
    });

    test('a place with every field is read, and one with no position is left out', async () => {
      const { places } = await replaying('places-search-all-fields').search(
        byName,
        0,
      );
      expect(places).toMatchObject([
        {
          rating: expect.any(Number),
          photoRefs: [expect.any(String), expect.any(String)],
        },
      ]);
      expect(
        (await replaying('places-search-nearby').search(byName, 0)).places,
      ).toEqual([]);
    });

    test('details give the time zone', async () => {
      const place = await replaying('places-details').place('id', 0);
      expect(place.timeZone).toMatch(/^\w+\/\w+$/);
    });

    test.each([
      ['places-error-400', 'INVALID_ARGUMENT'],
      ['places-error-429', 'RATE_LIMIT_EXCEEDED'],
    ])('%s is a failure', async (name, code) => {
      await expect(replaying(name).search(byName, 0)).rejects.toMatchObject({
        code,
      });
    });

    test.each(['geocode-ok', 'geocode-ok-city', 'geocode-partial-match'])(
      '%s gives an address to confirm',
      async name => {
        const [match] = await replaying(name).geocode('address');
        const [{ formatted_address: label, geometry }] =
          JSON.parse(reply).results;
        expect(match).toEqual({ label, center: geometry.location });
      },
    );

    test('no address is an empty list, and a denial is a failure', async () => {
      expect(
        await replaying('geocode-zero-results').geocode('address'),
      ).toEqual([]);
      await expect(
        replaying('geocode-request-denied').geocode('address'),
      ).rejects.toMatchObject({ code: 'REQUEST_DENIED' });
    });
  },
);
