import {
  boxAround,
  cuisineLabel,
  cuisines,
  cuisinesOf,
  directionsUrl,
  distanceKm,
  kindOf,
  roundCenter,
  servesCuisine,
  typesOfCuisine,
} from '..';
import { foodTypes } from '../../dev/google/foodTypes';

test.each([
  ['japanese', 'ramen_restaurant', true],
  ['japanese', 'sushi_restaurant', true],
  ['sushi', 'sushi_restaurant', true],
  ['sushi', 'ramen_restaurant', false],
  ['burmese', 'burmese_restaurant', true],
  ['burger', 'hamburger_restaurant', true],
  [' Middle-Eastern ', 'lebanese_restaurant', true],
  ['constructor', 'thai_restaurant', false],
])('"%s" takes in %s: %s', (cuisine, type, expected) => {
  expect(servesCuisine({ types: [type, 'restaurant'] }, cuisine)).toBe(
    expected,
  );
});

test('every cuisine is made of types that Google accepts', () => {
  expect(foodTypes).toEqual(
    expect.arrayContaining(
      cuisines.flatMap(cuisine => typesOfCuisine(cuisine)),
    ),
  );
});

test('a place’s main type gives its first cuisine', () => {
  const types = ['lebanese_restaurant', 'pizza_restaurant', 'kebab_shop'];
  expect(cuisinesOf({ types }).map(cuisineLabel)).toEqual([
    'Middle Eastern',
    'Pizza',
  ]);
});

test.each([
  [['ramen_restaurant', 'japanese_restaurant'], 'Ramen'],
  [['fast_food_restaurant', 'hamburger_restaurant'], 'Burgers'],
  [['fast_food_restaurant', 'restaurant'], 'Fast food'],
  [['sri_lankan_restaurant'], 'Sri Lankan'],
  [['bowling_alley', 'food'], 'Restaurant'],
])('%j is called %s', (types, kind) => {
  expect(kindOf({ types })).toBe(kind);
});

test('distances and boxes hold across the date line', () => {
  const center = { lat: 0, lng: 179.99 };
  expect(distanceKm(center, { lat: 0, lng: -179.99 })).toBeCloseTo(2.23, 1);
  const { west, east } = boxAround({ center, radiusKm: 5 });
  expect([west, east]).toEqual([
    expect.closeTo(179.945),
    expect.closeTo(-179.965),
  ]);
});

test('a centre is rounded to about 100 m', () => {
  expect(roundCenter({ lat: 37.774929, lng: -122.419416 })).toEqual({
    lat: 37.775,
    lng: -122.419,
  });
});

test('a name stays text in a directions link', () => {
  const url = new URL(
    directionsUrl({
      placeId: 'p1',
      name: 'Wren & Barrel #2',
      address: '1 Quay?',
    }),
  );
  expect(Object.fromEntries(url.searchParams)).toEqual({
    api: '1',
    destination: 'Wren & Barrel #2, 1 Quay?',
    destination_place_id: 'p1',
  });
});
