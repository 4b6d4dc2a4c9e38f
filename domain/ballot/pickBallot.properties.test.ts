import fc from 'fast-check';
import { pickBallot } from '..';
import {
  aMember,
  aPlace,
  aWish,
  period,
  timeZone,
} from '../places/testing/samplePlaces';

const kinds = [
  'italian',
  'thai',
  'greek',
  'french',
  'korean',
  'indian',
  'barbecue',
];
const evenings = [period([5, 17], [5, 23])];
const mornings = [period([5, 7], [5, 11])];
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined });
const price = fc.integer({ min: 1, max: 4 });

const places = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      isFast: fc.boolean(),
      away: fc.constantFrom(0.2, 0.7, 1.4, 1.9, 2.6, 3.8, 4.4, 9),
      rating: maybe(fc.constantFrom(3, 3.9, 4, 4.2, 4.9)),
      ratingCount: maybe(fc.nat(2000)),
      priceLevel: maybe(price),
      periods: maybe(fc.constantFrom(evenings, mornings)),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map(list =>
    list.map((facts, n) =>
      aPlace(`p${n}`, {
        ...facts,
        timeZone,
        km: facts.away,
        types: [
          `${facts.kind}_restaurant`,
          ...(facts.isFast ? ['fast_food_restaurant'] : []),
        ],
      }),
    ),
  );

const wishes = fc
  .tuple(
    fc.record(
      {
        cuisines: fc.subarray(kinds),
        priceMin: fc.constantFrom(1, 2),
        priceMax: fc.constantFrom(2, 3, 4),
        minRating: fc.constantFrom(0, 4, 4.2),
        radiusKm: fc.constantFrom(0.5, 2, 5),
        openNow: fc.boolean(),
        fastFood: fc.constantFrom('include', 'exclude', 'only'),
      },
      { requiredKeys: [] },
    ),
    fc.array(
      fc
        .record({
          cuisines: fc.subarray(kinds, { maxLength: 3 }),
          diets: fc.constantFrom([], [], [], ['vegan']),
        })
        .map(aMember),
      { minLength: 1, maxLength: 10 },
    ),
  )
  .map(([filters, members]) => aWish(filters, members));

/** The rules again, from the facts that the places were made of. */
function eligible(town, { filters, members }) {
  const passing = town.filter(
    ({ kind, isFast, away, rating = 0, priceLevel, periods }) =>
      (filters.cuisines.length === 0 || filters.cuisines.includes(kind)) &&
      !(priceLevel < filters.priceMin || priceLevel > filters.priceMax) &&
      rating >= filters.minRating &&
      away <= filters.radiusKm * 2 &&
      (!filters.openNow || periods === evenings) &&
      filters.fastFood !== (isFast ? 'exclude' : 'only'),
  );
  const hasVegan = members.some(member => member.diets.length > 0);
  const suitable = passing.filter(
    ({ kind }) => !hasVegan || kind !== 'barbecue',
  );
  const choices = suitable.length > 0 ? suitable : passing;
  const near = choices.filter(({ away }) => away <= filters.radiusKm);
  return near.length >= 3 ? near : choices;
}

const idsOf = list => list.map(place => place.placeId);

const forAnyBallot = check =>
  fc.assert(
    fc.property(places, wishes, (town, wish) =>
      check({
        town,
        wish,
        cards: pickBallot({ ...wish, places: town }),
        allowed: eligible(town, wish),
      }),
    ),
    { seed: 7, numRuns: 200 },
  );

test('a ballot holds only eligible places, and as many as it can', () => {
  forAnyBallot(({ cards, allowed }) => {
    expect(idsOf(allowed)).toEqual(expect.arrayContaining(idsOf(cards)));
    expect(new Set(idsOf(cards)).size).toBe(Math.min(allowed.length, 10));
  });
});

test('up to ten members each get a favourite whenever one is eligible', () => {
  forAnyBallot(({ wish, cards, allowed }) => {
    const pleasedBy = list =>
      wish.members.map(({ cuisines }) =>
        list.some(({ kind }) => cuisines.includes(kind)),
      );
    expect(pleasedBy(cards)).toEqual(pleasedBy(allowed));
  });
});

test('the order of places and of members changes nothing', () => {
  forAnyBallot(({ town, wish, cards }) => {
    const reversed = {
      ...wish,
      places: town.toReversed(),
      members: wish.members.toReversed(),
    };
    expect(pickBallot(reversed)).toEqual(cards);
  });
});
