import { failedFilters, filterToLoosen, loosen, loosenToAdmit } from '..';
import {
  aPlace,
  aWish,
  period,
  timeZone,
} from '../places/testing/samplePlaces';

const fastFood = { types: ['fast_food_restaurant'] };
const lunchOnly = { timeZone, periods: [period([5, 11], [5, 15])] };

const failures = [
  [
    'another cuisine',
    { cuisines: ['thai'] },
    { types: ['pizza_restaurant'] },
    'cuisines',
  ],
  ['no cuisine', { cuisines: ['thai'] }, {}, 'cuisines'],
  ['too dear', { priceMax: 2 }, { priceLevel: 3 }, 'price'],
  ['too cheap', { priceMin: 2 }, { priceLevel: 1 }, 'price'],
  ['rated too low', { minRating: 4.2 }, { rating: 4.1 }, 'rating'],
  ['unrated', { minRating: 1 }, {}, 'rating'],
  ['too far', {}, { km: 2.1 }, 'distance'],
  ['shut at the meal', { openNow: true }, lunchOnly, 'openNow'],
  ['of unknown hours', { openNow: true }, { openNow: true }, 'openNow'],
  ['fast food', { fastFood: 'exclude' }, fastFood, 'fastFood'],
  ['not fast food', { fastFood: 'only' }, {}, 'fastFood'],
];

test.each(failures)(
  'a place that is %s fails one filter, and loosening admits it',
  (_, filters, fields, name) => {
    const wish = aWish(filters);
    const place = aPlace('a', fields);
    expect(failedFilters(place, wish)).toEqual([name]);
    for (const eased of [
      loosen(wish.filters, name),
      loosenToAdmit(place, wish),
    ]) {
      expect(failedFilters(place, aWish(eased))).toEqual([]);
    }
  },
);

test('an unknown price passes, as do an exact rating and any one chosen cuisine', () => {
  const place = aPlace('a', { rating: 4.2, types: ['ramen_restaurant'] });
  const wish = aWish({
    priceMin: 4,
    minRating: 4.2,
    cuisines: ['thai', 'japanese'],
  });
  expect(failedFilters(place, wish)).toEqual([]);
});

test('admitting a place eases each filter no further than it needs', () => {
  const place = aPlace('a', {
    km: 3.2,
    priceLevel: 3,
    rating: 4.3,
    types: ['pizza_restaurant'],
  });
  expect(
    loosenToAdmit(
      place,
      aWish({
        cuisines: ['thai'],
        priceMax: 2,
        minRating: 4.5,
        fastFood: 'exclude',
      }),
    ),
  ).toEqual(
    aWish({
      cuisines: ['thai', 'pizza'],
      priceMax: 3,
      minRating: 4,
      radiusKm: 3.5,
      fastFood: 'exclude',
    }).filters,
  );
});

test('nothing admits a place beyond 25 km', () => {
  expect(loosenToAdmit(aPlace('a', { km: 26 }), aWish())).toBeUndefined();
});

test('the filter to loosen is one that alone keeps a place out', () => {
  const dearAndPoor = ['a', 'b', 'c'].map(id =>
    aPlace(id, { priceLevel: 4, rating: 3 }),
  );
  const places = [...dearAndPoor, aPlace('d', { ...fastFood, rating: 5 })];
  expect(
    filterToLoosen(
      places,
      aWish({ priceMax: 2, minRating: 4, fastFood: 'exclude' }),
    ),
  ).toBe('fastFood');
});

test('with nothing nearby the distance is offered, unless it is at its limit', () => {
  expect(filterToLoosen([], aWish())).toBe('distance');
  expect(filterToLoosen([], aWish({ radiusKm: 25 }))).toBeUndefined();
});

test('with nothing of the chosen cuisines nearby, the cuisines are offered', () => {
  expect(filterToLoosen([], aWish({ cuisines: ['african'] }))).toBe('cuisines');
});
