import {
  DAY,
  learnPalate,
  lessonFrom,
  pastBallotsOf,
  pickForGroup,
  pickForMe,
  pickTonight,
  spendingAt,
  tonightWish,
} from '..';
import {
  aMember,
  aPlace,
  aWish,
  center,
  fridayAtSeven as now,
  period,
} from '../places/testing/samplePlaces';

const serving = (kind, id = kind, fields = {}) =>
  aPlace(id, {
    types: [`${kind}_restaurant`],
    rating: 4,
    periods: [period([0, 0])],
    ...fields,
  });
const town = [serving('greek', 'g'), serving('thai', 't')];
const gone = [
  serving('greek', 'oldGreek', { km: 40 }),
  serving('thai', 'oldThai', { km: 40 }),
];
const idsOf = cards => cards.map(card => card.placeId);

const voted = (choice, daysAgo = 1) =>
  pastBallotsOf('me', [
    lessonFrom({
      at: now - daysAgo * DAY,
      mode: choice.swipes ? 'swipe' : 'rank',
      cards: gone,
      ballots: [{ userId: 'me', ...choice }],
    }),
  ]);
const diner = ({ ballots = [], traces = [], places = town, ...tastes }) => ({
  tastes: aMember(tastes),
  history: { ballots, traces },
  places,
  now,
});
const first = facts => pickForMe(diner(facts), center)[0];

describe('my picks', () => {
  test('with no history, preferences lead', () => {
    expect(first({ cuisines: ['thai'] })).toMatchObject({
      placeId: 't',
      reason: 'You love Thai',
    });
  });

  test.each([
    [
      { swipes: { oldThai: true, oldGreek: false } },
      'You said yes to Thai in a past vote',
    ],
    [
      { ranking: ['oldThai', 'oldGreek'] },
      'You ranked Thai first in a past vote',
    ],
  ])(
    'a ballot still teaches once its places are forgotten: %j',
    (choice, reason) => {
      expect(first({ ballots: voted(choice) })).toMatchObject({
        placeId: 't',
        reason,
      });
    },
  );

  test('last week outweighs twice as much from last year', () => {
    const old = voted({ swipes: { oldThai: false, oldGreek: true } }, 365);
    const recent = voted({ swipes: { oldThai: true, oldGreek: false } }, 7);
    expect(first({ ballots: [...old, ...old, ...recent] }).placeId).toBe('t');
  });

  test('sitting a vote out teaches nothing', () => {
    expect(voted({ satOut: true })).toEqual([]);
  });

  test.each([
    { kind: 'favourite', placeId: 'oldThai' },
    { kind: 'visit', placeId: 'oldThai' },
    { kind: 'review', placeId: 'oldThai', stars: 5 },
    { kind: 'review', placeId: 'oldGreek', stars: 1 },
    { kind: 'dismissal', placeId: 'oldGreek' },
  ])('a $kind of $placeId carries over to its cuisine', trace => {
    const places = [...town, ...gone];
    expect(first({ places }).placeId).toBe('g');
    expect(first({ places, traces: [{ ...trace, at: now }] }).placeId).toBe(
      't',
    );
  });
});

test('tonight looks further when the places nearby all serve one cuisine', () => {
  const places = [
    ...['a', 'b', 'c'].map(id => serving('thai', id)),
    serving('greek', 'g', { km: 3 }),
    serving('french', 'f', { km: 3.5 }),
  ];
  const [three] = pickTonight(
    places,
    tonightWish(aMember({ cuisines: ['thai'] }), center, now),
  );
  expect(idsOf(three)).toEqual(['a', 'g', 'f']);
});

describe('group picks', () => {
  const places = [
    ...['a', 'b', 'c'].map(id => serving('thai', id, { rating: 5 })),
    ...['greek', 'french', 'korean'].map(kind =>
      serving(kind, `the ${kind}`, { rating: 3.2 }),
    ),
  ];
  function pickFor(...favourites) {
    const palates = favourites.map(cuisines =>
      learnPalate(diner({ cuisines })),
    );
    return pickForGroup(
      places,
      palates,
      aWish(
        {},
        palates.map(({ tastes }) => tastes),
      ),
    );
  }

  test('a majority does not crowd anyone out', () => {
    const { cards, leftOut } = pickFor(
      ['thai'],
      ['thai'],
      ['thai'],
      ['greek'],
      ['french'],
    );
    expect(leftOut).toBe(0);
    expect(cards.map(card => card.reason).sort()).toEqual([
      '1 of you likes French',
      '1 of you likes Greek',
      '3 of you like Thai',
    ]);
  });

  test('when three places cannot please everyone, it says how many they miss', () => {
    expect(
      pickFor(['thai'], ['greek'], ['french'], ['korean'], []).leftOut,
    ).toBe(1);
  });
});

test('spend counts each dinner once and never mixes currencies', () => {
  const dinner = (mealAt, ...costs) => ({
    id: `d${mealAt}`,
    mealAt,
    diners: {
      ...costs.map(([costPerPerson, currency]) => ({
        costPerPerson,
        currency,
      })),
    },
  });
  expect(
    spendingAt([
      dinner(4, [null, null]),
      dinner(3, [2000, 'USD'], [3000, 'USD'], [null, null]),
      dinner(2, [4500, 'USD']),
      dinner(1, [1800, 'JPY']),
    ]),
  ).toMatchObject([
    {
      currency: 'USD',
      average: 3500,
      dinners: [{ average: 4500 }, { average: 2500 }],
    },
    { currency: 'JPY', average: 1800 },
  ]);
});
