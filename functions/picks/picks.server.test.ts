import { range } from 'es-toolkit';
import { startTestServer } from '../../dev/testing';
import { openVote, voteRequest } from '../../dev/testing/fixtures/openVote';
import { meterFirestore } from '../../dev/testing/meterFirestore';
import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import {
  conflictsWithNeeds,
  DAY,
  foodOf,
  isOpenAt,
  MINUTE,
  servesCuisine,
} from '../../domain';
import {
  aMember,
  center as firstCenter,
  fridayAtSeven,
} from '../../domain/places/testing/samplePlaces';
import { recordsOf } from '../core/database';
import { LEARN_AFTER, learnFromClosedVotes } from './learnFromVotes';
import { FRESH_SEARCHES } from './readShortlist';
import { LOOK_UPS_A_DAY } from './readTracedPlaces';

let server;
let google;
let center = firstCenter;
beforeAll(async () => {
  server = await startTestServer();
  google = server.googleStandIn;
});
beforeEach(() => {
  // Each test has a town of its own, with nothing cached.
  center = { ...center, lat: center.lat - 2 };
  server.clock.set(fridayAtSeven);
  google.reset();
});
afterAll(() => server.close());

const idsOf = cards => cards.map(card => card.placeId);
const tonight = async (person, tastes = {}, where = center) =>
  (
    await person.call('suggestTonight', {
      center: where,
      tastes: aMember(tastes),
      mealAt: fridayAtSeven,
    })
  ).rounds;
const forMe = (person, tastes) =>
  person.call('suggestForMe', { center, tastes: aMember(tastes) });

async function subscriber(tastes = {}) {
  const person = await server.person({ tastes });
  await grantPremium(server, person);
  return person;
}

describe('tonight’s picks', () => {
  test.each([
    [[]],
    [['thai']],
    [['steak', 'seafood', 'barbecue']],
    [['african', 'greek', 'french']],
  ])(
    'a vegan who loves %j gets three open cuisines for free, then three more places',
    async cuisines => {
      const [three, more] = await tonight(await server.person(), {
        cuisines,
        diets: ['vegan'],
      });
      expect(new Set(three.map(foodOf)).size).toBe(3);
      expect(new Set(idsOf([...three, ...more])).size).toBe(6);
      expect(
        three.filter(
          card =>
            !isOpenAt(card, fridayAtSeven) ||
            conflictsWithNeeds(card, { vegan: 1 }),
        ),
      ).toEqual([]);
    },
  );

  test('asking again from down the street costs no search, but a new diet does', async () => {
    const maya = await server.person();
    const rounds = await tonight(maya);
    google.resetUsage();
    expect(idsOf((await tonight(maya)).flat())).toEqual(idsOf(rounds.flat()));
    await tonight(maya, {}, { ...center, lat: center.lat + 0.002 });
    expect(google.usage().dollars).toBe(0);
    await tonight(maya, { diets: ['vegan'] });
    expect(google.usage().searches).toBeGreaterThan(0);
  });

  test('an outage is told as one, is not remembered, and counts toward the day’s limit', async () => {
    const [maya, jonas] = await server.people('Maya', 'Jonas');
    google.setFault('unavailable');
    for (const person of [
      jonas,
      ...range(FRESH_SEARCHES.max).map(() => maya),
    ]) {
      await expect(tonight(person)).rejects.toMatchObject({
        reason: 'googleUnavailable',
      });
    }
    google.reset();
    await expect(tonight(maya)).rejects.toMatchObject({ reason: 'tooOften' });
    expect(google.usage().searches).toBe(0);
    expect((await tonight(jonas))[0]).toHaveLength(3);
  });
});

test('a free member and a stranger gain nothing by calling; Group Premium opens it to the member', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas]);
  const input = {
    groupId: group.id,
    center,
    tastes: aMember(),
    placeId: 'p',
    isDismissed: true,
  };
  const refusalsFor = person =>
    Promise.all(
      ['suggestForMe', 'dismissPick', 'suggestForGroup', 'readInsights'].map(
        action =>
          person.call(action, input).then(
            () => null,
            error => error.reason ?? error,
          ),
      ),
    );
  expect(await refusalsFor(maya)).toEqual(range(4).map(() => 'premiumNeeded'));
  expect(google.usage().dollars).toBe(0);
  expect(await refusalsFor(await subscriber())).toEqual([
    null,
    null,
    'notMember',
    'notMember',
  ]);
  await grantGroupPremium(server, jonas, group);
  expect(await refusalsFor(maya)).toEqual([null, null, null, null]);
});

test('a vote still teaches a month after its cards expired, with no look-up and nothing of Google’s kept', async () => {
  server.clock.reset();
  const maya = await subscriber();
  const jonas = await server.person({
    tastes: { cuisines: ['korean', 'pizza'] },
  });
  const { key, stored, cast } = await openVote(server, [maya, jonas], {
    center,
  });
  const { cards } = await stored.deck();
  await cast(maya, {
    swipes: Object.fromEntries(
      cards.map(card => [card.placeId, servesCuisine(card, 'korean')]),
    ),
  });
  await maya.call('closeVote', key);
  const lessons = async () =>
    recordsOf(await server.db.lessons(key.groupId).get());
  await server.sweep();
  expect(await lessons()).toEqual([]);

  server.clock.advance(LEARN_AFTER + MINUTE);
  const learn = () => meterFirestore(() => learnFromClosedVotes(server));
  expect(await learn()).toEqual({ reads: 4, writes: 2 });
  expect(await learn()).toEqual({ reads: 2, writes: 0 });
  const kept = JSON.stringify(await lessons());
  expect(
    cards
      .flatMap(card => [card.name, card.address, ...card.types])
      .filter(text => kept.includes(JSON.stringify(text))),
  ).toEqual([]);

  server.clock.advance(30 * DAY);
  google.resetUsage();
  const [best] = (await forMe(maya)).cards;
  expect(servesCuisine(best, 'korean')).toBe(true);
  expect(best.reason).toMatch(/^You said yes to (it|Korean) in a past vote$/);
  expect(google.usage().details).toBe(0);
});

test('“Not for me” keeps a place away until it is undone', async () => {
  const maya = await subscriber();
  const picked = async () =>
    idsOf((await forMe(maya, { cuisines: ['thai', 'greek'] })).cards);
  const before = await picked();
  const [placeId] = before;
  google.resetUsage();
  await maya.call('dismissPick', { placeId, isDismissed: true });
  const after = await picked();
  expect(after).toHaveLength(6);
  expect(after).not.toContain(placeId);
  await maya.call('dismissPick', { placeId, isDismissed: false });
  expect(await picked()).toEqual(before);
  expect(google.usage().dollars).toBe(0);
});

test('ten times the history costs the same reads and Google calls', async () => {
  const { db } = server;
  async function costWith(count) {
    center = { ...center, lat: center.lat - 2 };
    const person = await subscriber();
    const userId = person.uid;
    const writer = db.firestore.bulkWriter();
    google.town
      .listingsAround(center)
      .slice(0, count)
      .forEach(({ placeId }, age) => {
        const at = fridayAtSeven - age * DAY;
        const voters = {
          [userId]: { likingByPlace: { [placeId]: 1 }, tallies: {} },
        };
        writer.set(db.lessons(userId).doc(), {
          at,
          mode: 'swipe',
          voterIds: [userId],
          voters,
        });
        writer.set(db.favourites(userId).doc(placeId), {
          userId,
          placeId,
          addedAt: at,
        });
        writer.set(db.reviews().doc(), {
          userId,
          placeId,
          stars: 5,
          createdAt: at,
        });
        writer.set(db.visits(userId).doc(), {
          userId,
          placeId,
          status: 'went',
          date: at,
        });
      });
    await writer.close();
    google.resetUsage();
    const { reads } = await meterFirestore(() => forMe(person));
    await forMe(person);
    return { reads, details: google.usage().details };
  }
  const short = await costWith(25);
  expect(short.details).toBe(LOOK_UPS_A_DAY);
  expect(await costWith(250)).toEqual(short);
});

test('group picks please everyone, hold every diet and are accepted as a vote’s own places', async () => {
  const maya = await subscriber({ cuisines: ['steak', 'thai'] });
  const others = await Promise.all(
    [
      { cuisines: ['indian'], diets: ['vegan'] },
      { cuisines: ['mexican'] },
      { cuisines: ['thai'] },
    ].map(tastes => server.person({ tastes })),
  );
  const { id: groupId, lastFilters } = await server.group([maya, ...others]);
  const { cards, leftOut } = await maya.call('suggestForGroup', {
    groupId,
    center,
  });
  expect(leftOut).toBe(0);
  expect(cards.map(card => card.reason).sort()).toEqual([
    '1 of you likes Indian',
    '1 of you likes Mexican',
    '2 of you like Thai',
  ]);
  expect(
    await maya.call(
      'startVote',
      voteRequest(groupId, {
        center,
        filters: lastFilters,
        ownPlaceIds: idsOf(cards),
      }),
    ),
  ).toMatchObject({ outcome: 'started' });

  const insights = await maya.call('readInsights', { groupId });
  expect(insights.cuisines[0]).toEqual({ cuisine: 'thai', fans: 2 });
  expect(JSON.stringify(insights)).not.toMatch(
    new RegExp(
      [maya, ...others].flatMap(({ uid, name }) => [uid, name]).join('|'),
    ),
  );
});
