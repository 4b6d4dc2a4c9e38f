import fc from 'fast-check';
import {
  DAY,
  lessonFrom,
  pastBallotsOf,
  pickForMe,
  pickTonight,
  tonightWish,
} from '..';
import {
  aMember,
  aPlace,
  center,
  fridayAtSeven as now,
  period,
  timeZone,
} from '../places/testing/samplePlaces';

const seeded = { seed: 6, numRuns: 400 };
const kinds = ['italian', 'thai', 'greek', 'barbecue', 'seafood', 'vegetarian'];
const ids = Array.from({ length: 14 }, (_, n) => `p${n}`);
const evenings = [period([5, 17], [5, 23])];
const at = fc.nat(400).map(days => now - days * DAY);

const worlds = fc.record({
  places: fc.tuple(
    ...ids.map(id =>
      fc
        .record({
          types: fc.shuffledSubarray(
            kinds.map(kind => `${kind}_restaurant`),
            { minLength: 1, maxLength: 2 },
          ),
          km: fc.constantFrom(0.3, 1, 1.8, 3.5, 20),
          rating: fc.constantFrom(undefined, 3.4, 4.1, 4.9),
          periods: fc.constantFrom(
            evenings,
            evenings,
            [period([5, 7], [5, 11])],
            undefined,
          ),
        })
        .map(facts => aPlace(id, { ...facts, timeZone })),
    ),
  ),
  tastes: fc
    .record({
      cuisines: fc.subarray(kinds, { maxLength: 2 }),
      diets: fc.subarray(['vegetarian']),
      allergens: fc.subarray(['shellfish']),
    })
    .map(aMember),
  votes: fc.array(
    fc.record({
      at,
      mode: fc.constantFrom('swipe', 'rank'),
      order: fc.shuffledSubarray(ids, { minLength: 1, maxLength: 5 }),
      yeses: fc.nat(4),
    }),
    { maxLength: 4 },
  ),
  traces: fc.array(
    fc.record({
      at,
      kind: fc.constantFrom('review', 'favourite', 'visit', 'dismissal'),
      placeId: fc.constantFrom(...ids),
      stars: fc.integer({ min: 1, max: 5 }),
    }),
    { maxLength: 6 },
  ),
});

function picksIn({ places, tastes, votes, traces }) {
  const lessons = votes.map(({ order, yeses, ...vote }) =>
    lessonFrom({
      ...vote,
      cards: places.filter(place => order.includes(place.placeId)),
      ballots: [
        vote.mode === 'rank'
          ? { userId: 'me', ranking: order }
          : {
              userId: 'me',
              swipes: Object.fromEntries(order.map((id, n) => [id, n < yeses])),
            },
        { userId: 'friend', ranking: [...order].reverse() },
      ],
    }),
  );
  return pickForMe(
    {
      tastes,
      places,
      now,
      history: { ballots: pastBallotsOf('me', lessons), traces },
    },
    center,
  );
}

const serves = (place, kind) =>
  place.types.includes(`${kind.toLowerCase()}_restaurant`);
const breaksNeeds = (place, { diets, allergens }) =>
  (diets.length > 0 && serves(place, 'barbecue')) ||
  (diets.length + allergens.length > 0 && serves(place, 'seafood'));

/** Each thing that a reason may say, and what the raw records must hold for it to be true. */
function claimsAbout(card, { places, tastes, votes, traces }) {
  const did = (kind, placeId, stars) =>
    traces.some(
      trace =>
        trace.kind === kind &&
        trace.placeId === placeId &&
        (!stars || trace.stars === Number(stars)),
    );
  const backed = mode => (subject, count) => {
    const fits = id =>
      subject === 'it'
        ? id === card.placeId
        : serves(places[ids.indexOf(id)], subject);
    const backing = votes.filter(
      vote =>
        vote.mode === mode &&
        vote.order.slice(0, mode === 'rank' ? 1 : vote.yeses).some(fits),
    );
    return fits(card.placeId) && backing.length === (Number(count) || 1);
  };
  return [
    [/^You gave it (\d) stars$/, stars => did('review', card.placeId, stars)],
    [/^One of your favourites$/, () => did('favourite', card.placeId)],
    [/^You’ve eaten here before$/, () => did('visit', card.placeId)],
    [/^You said yes to (\w+) in (\w+) past votes?$/, backed('swipe')],
    [/^You ranked (\w+) first in (\w+) past votes?$/, backed('rank')],
    [
      /^(\w+), like (\w+), which you gave (\d) stars$/,
      (kind, id, stars) =>
        serves(card, kind) &&
        serves(places[ids.indexOf(id)], kind) &&
        did('review', id, stars),
    ],
    [
      /^(\w+), like (\w+), (a favourite of yours|where you’ve eaten)$/,
      (kind, id, how) =>
        serves(card, kind) &&
        serves(places[ids.indexOf(id)], kind) &&
        did(how.includes('favourite') ? 'favourite' : 'visit', id),
    ],
    [
      /^You love (\w+)$/,
      kind =>
        serves(card, kind) && tastes.cuisines.includes(kind.toLowerCase()),
    ],
    [
      /^Known for (\w+) food$/,
      diet => serves(card, diet) && tastes.diets.includes(diet),
    ],
    [/^Highly rated nearby$/, () => card.rating >= 4.3],
    [/^A short walk away$/, () => card.distanceKm <= 0.6],
    [
      /^Something different$/,
      () =>
        !tastes.cuisines.some(kind => serves(card, kind)) &&
        !did('visit', card.placeId),
    ],
  ];
}

test('every reason is true of the person’s own records', () => {
  const claimsMet = new Set();
  fc.assert(
    fc.property(worlds, world => {
      for (const card of picksIn(world)) {
        const [pattern, holds] = claimsAbout(card, world).find(([claim]) =>
          claim.test(card.reason),
        );
        claimsMet.add(pattern.source);
        expect([
          card.reason,
          holds(...pattern.exec(card.reason).slice(1)),
        ]).toEqual([card.reason, true]);
      }
    }),
    seeded,
  );
  expect(claimsMet.size).toBe(12);
});

test('no history brings back a place that breaks a diet, was dismissed or was rated badly', () => {
  fc.assert(
    fc.property(worlds, world => {
      const unwantedIds = world.traces
        .filter(
          ({ kind, stars }) =>
            kind === 'dismissal' || (kind === 'review' && stars <= 2),
        )
        .map(trace => trace.placeId);
      expect(
        picksIn(world).filter(
          card =>
            breaksNeeds(card, world.tastes) ||
            unwantedIds.includes(card.placeId),
        ),
      ).toEqual([]);
    }),
    seeded,
  );
});

test('tonight’s picks are open, suit the diner, differ in cuisine and never repeat', () => {
  fc.assert(
    fc.property(worlds, ({ places, tastes }) => {
      const rounds = pickTonight(places, tonightWish(tastes, center, now));
      const cards = rounds.flat();
      expect(
        cards.filter(
          card => breaksNeeds(card, tastes) || card.periods !== evenings,
        ),
      ).toEqual([]);
      expect(new Set(cards.map(card => card.placeId)).size).toBe(cards.length);
      for (const round of rounds) {
        const types = round.flatMap(card => card.types);
        expect(new Set(types).size).toBe(types.length);
      }
    }),
    seeded,
  );
});
