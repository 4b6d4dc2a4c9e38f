import { range } from 'es-toolkit';
import { pickBallot } from '..';
import {
  aMember,
  aPlace,
  aWish,
  period,
  timeZone,
} from '../places/testing/samplePlaces';

const deal = (places, wish = {}) => pickBallot({ ...aWish(), ...wish, places });
const idsOf = (places, wish = {}) =>
  deal(places, wish).map(card => card.placeId);
const many = (count, kind, fields = {}) =>
  range(count).map(n =>
    aPlace(`${kind}${n}`, { types: [`${kind}_restaurant`], ...fields }),
  );
const fanOf = (...cuisines) => aMember({ cuisines });

describe('who gets a card', () => {
  test('a ballot holds ten places, each once', () => {
    const places = many(12, 'thai');
    expect(new Set(idsOf([...places, ...places])).size).toBe(10);
    expect(idsOf([places[0], places[0]])).toEqual(['thai0']);
  });

  test('a chain gets one card, for its nearest branch that passes', () => {
    const places = [
      aPlace('far', { name: 'Rosie’s', km: 1.5, rating: 5 }),
      aPlace('near', { name: "ROSIE'S - Quarry Hill", km: 0.5, rating: 4 }),
      aPlace('nearest', { name: 'Rosies #1042', km: 0.1, rating: 3 }),
    ];
    expect(idsOf(places, aWish({ minRating: 4 }))).toEqual(['near']);
  });

  test('names in other scripts, or that differ by a number, are different places', () => {
    const names = ['Μπουγάτσα', 'Γύρος', '寿司', 'Pier 1', 'Pier 2'];
    expect(
      deal(names.map((name, n) => aPlace(`p${n}`, { name }))),
    ).toHaveLength(5);
  });

  test.each(['CLOSED_TEMPORARILY', 'CLOSED_PERMANENTLY', 'FUTURE_OPENING'])(
    'a business that is %s never appears',
    businessStatus => {
      expect(deal([aPlace('a', { businessStatus })])).toEqual([]);
    },
  );

  test('fewer than three places doubles the radius, once', () => {
    const outside = [aPlace('wide', { km: 3.9 }), aPlace('wider', { km: 4.1 })];
    expect(idsOf([...many(2, 'thai'), ...outside]).sort()).toEqual([
      'thai0',
      'thai1',
      'wide',
    ]);
    expect(idsOf([...many(3, 'thai'), ...outside])).not.toContain('wide');
  });

  test('a conflicting place appears only when widening finds no other, and says so', () => {
    const members = [aMember({ diets: ['vegan'] }), fanOf('steak')];
    const steak = aPlace('steak', { types: ['steak_house'], rating: 5 });
    expect(idsOf([steak, aPlace('wide', { km: 3 })], { members })).toEqual([
      'wide',
    ]);
    expect(deal([steak], { members })).toMatchObject([
      { cautions: [{ severity: 'conflict' }] },
    ]);
  });

  test('the starter’s own places lead, keep their cautions and count toward the ten', () => {
    const own = aPlace('own', { name: 'thai3', types: ['seafood_restaurant'] });
    const cards = deal(many(12, 'thai'), {
      ownPlaces: [own],
      members: [aMember({ allergens: ['shellfish'] })],
    });
    expect(cards).toHaveLength(10);
    expect(cards[0]).toMatchObject({
      placeId: 'own',
      cautions: [{ severity: 'conflict' }],
    });
    expect(cards.filter(card => card.name === 'thai3')).toHaveLength(1);
  });

  test('one diner can ask for three places and leave some out', () => {
    expect(
      idsOf(many(5, 'thai'), { size: 3, leaveOutIds: ['thai0', 'thai2'] }),
    ).toEqual(['thai1', 'thai3', 'thai4']);
  });
});

describe('the order', () => {
  test('one member’s modest favourite beats a second card for the other five', () => {
    const members = [...range(5).map(() => fanOf('italian')), fanOf('ramen')];
    const cards = deal(
      [
        ...many(15, 'italian', { rating: 4.9 }),
        ...many(1, 'ramen', { rating: 3.1 }),
      ],
      { members },
    );
    expect(cards.slice(0, 2).map(card => card.reason)).toEqual([
      '5 of you love Italian',
      '1 of you loves Ramen',
    ]);
  });

  test('a cuisine with many well-rated kinds does not take over the ballot', () => {
    const places = [
      ...['sushi', 'ramen', 'yakitori'].flatMap(kind =>
        many(4, kind, { rating: 4.8 }),
      ),
      ...['thai', 'greek', 'french', 'korean'].flatMap(kind =>
        many(4, kind, { rating: 4.4 }),
      ),
    ];
    const cards = deal(places, {
      members: [fanOf('japanese'), fanOf('thai'), fanOf()],
    });
    expect(cards.filter(card => card.reason.endsWith('Japanese'))).toHaveLength(
      3,
    );
  });

  test('listing more cuisines earns no more cards', () => {
    const kinds = ['italian', 'greek', 'french', 'korean'];
    const places = [...kinds, 'thai'].flatMap(kind => many(10, kind));
    const ids = idsOf(places, {
      members: [fanOf(...kinds), fanOf('thai')],
      size: 6,
    });
    expect(ids.filter(id => id.startsWith('thai'))).toHaveLength(3);
  });

  test.each([
    [
      'a rating that many gave',
      { rating: 4.6, ratingCount: 900 },
      { rating: 5, ratingCount: 3 },
    ],
    ['the higher rating, with no counts', { rating: 4.3 }, { rating: 4.2 }],
    ['the members’ usual price', { priceLevel: 2 }, { priceLevel: 4 }],
    ['the nearer place', { km: 0.3 }, { km: 1.8 }],
  ])('%s comes first', (_, better, worse) => {
    expect(idsOf([aPlace('a', worse), aPlace('b', better)])).toEqual([
      'b',
      'a',
    ]);
  });

  test('a place that closes within the hour drops behind a lesser one', () => {
    const until = (...time) => ({
      timeZone,
      periods: [period([5, 12], [5, ...time])],
    });
    const places = [
      aPlace('a', { rating: 4.7, ...until(19, 30) }),
      aPlace('b', { rating: 4.3, ...until(23) }),
    ];
    expect(idsOf(places, aWish({ openNow: true }))).toEqual(['b', 'a']);
  });

  test('a recent winner drops behind its equal', () => {
    expect(
      idsOf([aPlace('a'), aPlace('b')], { recentWinnerIds: ['a'] }),
    ).toEqual(['b', 'a']);
  });
});

test.each([
  ['You love Thai', [fanOf('thai')], { types: ['thai_restaurant'] }],
  [
    'You both love Japanese',
    [fanOf('japanese'), fanOf('japanese')],
    { types: ['sushi_restaurant'] },
  ],
  [
    'You all love Thai',
    range(3).map(() => fanOf('thai')),
    { types: ['thai_restaurant'] },
  ],
  [
    'Known for vegan food',
    [aMember({ diets: ['vegan'] })],
    { types: ['vegan_restaurant'] },
  ],
  ['Highly rated nearby', [], { rating: 4.7, ratingCount: 500 }],
  ['A short walk away', [], { km: 0.3, rating: 5, ratingCount: 2 }],
])('a card says why it is there: %s', (reason, members, fields) => {
  expect(deal([aPlace('a', fields)], { members })).toMatchObject([{ reason }]);
});
