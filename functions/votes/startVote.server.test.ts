import { pick } from 'es-toolkit';
import { eventually, startTestServer } from '../../dev/testing';
import {
  openVoteIn,
  recordsOfVote,
  voteRequest,
} from '../../dev/testing/fixtures/openVote';
import { DAY, defaultFilters, HOUR, MINUTE, roundCenter } from '../../domain';
import { startVote } from './startVote';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  server.clock.reset();
  server.googleStandIn.reset();
});
afterAll(() => server.close());

let maya, jonas, group, request, stored;
beforeEach(async () => {
  maya = await server.person({
    tastes: { diets: ['vegan'], allergens: ['peanut'] },
  });
  jonas = await server.person({ tastes: { allergens: ['peanut'] } });
  group = await server.group([maya, jonas]);
  request = voteRequest(group.id);
  stored = recordsOfVote(server, request);
});

/** Starts the vote, and does `work` once it has reached `status` with one kind of Google request held up. */
const whileGoogleHolds = (kind, status) => async (starter, work) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const google = {
    ...server.google,
    [kind]: (...question) =>
      released.then(() => server.google[kind](...question)),
  };
  const starting = startVote.run({ ...server, google }, request, starter);
  await eventually(async () =>
    expect((await stored.vote())?.status).toBe(status),
  );
  await work();
  release();
  return starting;
};
const whileBuilding = whileGoogleHolds('search', 'building');
const whilePhotosAreDue = whileGoogleHolds('photoUrl', 'open');

test('a group’s needs are counts, also when a member has given no preferences', async () => {
  const newcomer = await server.person({ tastes: null });
  await newcomer.call('joinGroup', { code: group.inviteCode });

  expect(await newcomer.call('readGroupNeeds', request)).toEqual({
    needs: { vegan: 1, peanut: 2 },
  });
});

test('a vote opens with its cards, tells the chat and becomes the group’s last choices', async () => {
  const filters = { ...request.filters, minRating: 4 };
  const { voteId } = request;
  const reply = await jonas.call('startVote', {
    ...request,
    mode: 'rank',
    filters,
  });

  const vote = await stored.vote();
  const { cards } = await stored.deck();
  expect(reply).toEqual({ outcome: 'started', voteId });
  expect(cards).toHaveLength(10);
  expect(vote).toMatchObject({
    status: 'open',
    starterId: jonas.uid,
    memberIds: group.memberIds,
    placeIds: cards.map(card => card.placeId),
    mealAt: vote.createdAt,
    deadline: vote.createdAt + 30 * MINUTE,
  });
  expect(await stored.group()).toMatchObject({
    lastFilters: filters,
    lastMode: 'rank',
  });
  expect(await stored.news('voteStarted')).toMatchObject([
    { senderId: jonas.uid, news: { voteId } },
  ]);
});

test('a vote opens without waiting for its photos, which no phone has to look up', async () => {
  server.googleStandIn.setSwatches(true);
  let early;
  await whilePhotosAreDue(maya, async () => {
    early = (await stored.deck()).cards;
  });

  const { cards } = await stored.deck();
  const pictured = cards.filter(card => card.photoRefs.length > 0);
  expect(early.flatMap(card => card.photoRefs)).toEqual([]);
  expect(pictured).not.toEqual([]);
  expect(pictured.filter(card => !card.photoUrls?.[0])).toEqual([]);
  expect(cards).toMatchObject(
    early.map(card =>
      pick(card, ['placeId', 'rating', 'distanceKm', 'cautions']),
    ),
  );
});

test('the photos do not wipe a warning that came before them', async () => {
  request.filters.cuisines = ['japanese'];
  const priya = await server.person({ tastes: { allergens: ['sesame'] } });
  await whilePhotosAreDue(maya, () =>
    priya.call('joinGroup', { code: group.inviteCode }),
  );

  const [{ cautions }] = (await stored.deck()).cards;
  expect(cautions[0].text).toMatch(/^Sesame allergy/);
});

test('the centre is rounded, and it and Google’s content are kept only in the deck, which expires', async () => {
  const center = { lat: 37.761234, lng: -122.417891 };
  await maya.call('startVote', { ...request, center, minutes: 48 * 60 });
  await maya.call('closeVote', request);

  const deck = await stored.deck();
  const lasting = JSON.stringify(
    await Promise.all([
      stored.vote(),
      stored.group(),
      stored.dinner(),
      stored.news('winner'),
    ]),
  );
  expect(deck.center).toEqual(roundCenter(center));
  expect(deck.purgeAt).toBeGreaterThan((await stored.vote()).deadline);
  expect(deck.purgeAt).toBeLessThanOrEqual(server.now() + 72 * HOUR);
  for (const secret of [
    '37.76',
    '122.41',
    ...deck.cards.map(card => card.name),
  ]) {
    expect(lasting).not.toContain(secret);
  }
});

test('a repeated request and a second starter get the same vote, at no cost', async () => {
  const reply = await maya.call('startVote', request);
  const vote = await stored.vote();
  const usage = server.googleStandIn.usage();

  expect(await maya.call('startVote', request)).toEqual(reply);
  expect(await jonas.call('startVote', voteRequest(group.id))).toEqual({
    outcome: 'alreadyOpen',
    voteId: vote.id,
  });
  expect(await stored.vote()).toEqual(vote);
  expect(server.googleStandIn.usage()).toEqual(usage);
});

test('a request repeated after the close does not open the vote again', async () => {
  await maya.call('startVote', request);
  await maya.call('closeVote', request);
  await maya.call('startVote', request);

  expect((await stored.vote()).status).toBe('closed');
});

test('a vote past its deadline is closed to make way for the next', async () => {
  const overdue = await openVoteIn(server, group.id, maya);
  server.clock.advance(30 * MINUTE);

  expect(await jonas.call('startVote', request)).toEqual({
    outcome: 'started',
    voteId: request.voteId,
  });
  expect((await overdue.stored.vote()).result.closedBy).toBe('deadline');
});

test('a build that finds nothing is stored as failed, quietly, and can be tried again', async () => {
  const center = { lat: 48.85, lng: 2.35 };
  const failure = { cause: 'googleUnavailable' };
  server.googleStandIn.setFault('refusing');
  expect(await maya.call('startVote', { ...request, center })).toEqual({
    outcome: 'failed',
    failure,
  });
  expect(await stored.vote()).toMatchObject({ status: 'failed', failure });
  expect(await stored.news('voteStarted')).toEqual([]);

  server.googleStandIn.reset();
  await maya.call('startVote', { ...request, center });
  expect(await stored.vote()).toMatchObject({ status: 'open', failure: null });
});

test('a place of the starter’s own that fails a filter is refused, with the filter to loosen', async () => {
  const earlier = await openVoteIn(server, group.id, maya);
  await maya.call('closeVote', earlier.key);
  const { placeId } = (await earlier.stored.deck()).cards.find(
    card => card.rating < 5,
  );
  const withOwn = { ...request, ownPlaceIds: [placeId] };

  expect(
    await maya.call('startVote', {
      ...withOwn,
      filters: { ...request.filters, minRating: 5 },
    }),
  ).toEqual({ outcome: 'ownPlaceFiltered', placeId, loosen: 'rating' });
  await maya.call('startVote', withOwn);
  expect((await stored.vote()).placeIds).toContain(placeId);
});

describe('while the ballot is being built', () => {
  test('someone who joins is a voter', async () => {
    const priya = await server.person();
    await whileBuilding(maya, () =>
      priya.call('joinGroup', { code: group.inviteCode }),
    );

    expect((await stored.vote()).memberIds).toContain(priya.uid);
  });

  test('a starter who leaves opens nothing', async () => {
    await expect(
      whileBuilding(jonas, () => jonas.call('leaveGroup', request)),
    ).rejects.toMatchObject({ reason: 'notMember' });
    expect(await stored.deck()).toBeUndefined();
  });

  test('a quicker starter’s vote is the one that counts', async () => {
    const quicker = voteRequest(group.id);
    const reply = await whileBuilding(maya, () =>
      jonas.call('startVote', quicker),
    );

    expect(reply).toEqual({ outcome: 'alreadyOpen', voteId: quicker.voteId });
    expect(await stored.vote()).toBeUndefined();
  });

  test('the vote fails after a minute', () =>
    whileBuilding(maya, async () => {
      await server.sweep();
      expect((await stored.vote()).status).toBe('building');

      server.clock.advance(MINUTE);
      await server.sweep();
      expect(await stored.vote()).toMatchObject({
        status: 'failed',
        failure: { cause: 'tookTooLong' },
      });
    }));
});

test.each([
  [{ minutes: 9 }, 'at least 10 minutes'],
  [{ minutes: 48 * 60 + 1 }, 'at most 48 hours'],
  [{ mealAt: 1 }, 'end after the meal'],
  [{ mealAt: Number.MAX_SAFE_INTEGER }, 'within the next year'],
  [{ ownPlaceIds: ['a', 'b', 'c', 'd'] }, 'up to 3 places'],
  [
    { filters: { ...defaultFilters, priceMin: 3, priceMax: 2 } },
    'lowest price',
  ],
])('%j is refused with its cause', async (changes, cause) => {
  await expect(
    maya.call('startVote', { ...request, ...changes }),
  ).rejects.toThrow(cause);
  expect(await stored.vote()).toBeUndefined();
});

test('a person’s 31st ballot of the day is refused before Google is asked', async () => {
  server.clock.set(Math.ceil(Date.now() / DAY) * DAY);
  server.googleStandIn.setFault('empty');
  for (let built = 0; built < 30; built += 1) {
    await maya.call('startVote', request);
  }
  const usage = server.googleStandIn.usage();

  await expect(maya.call('startVote', request)).rejects.toMatchObject({
    reason: 'tooOften',
  });
  expect(server.googleStandIn.usage()).toEqual(usage);
  expect((await jonas.call('startVote', request)).outcome).toBe('failed');
  server.clock.advance(DAY);
  expect((await maya.call('startVote', request)).outcome).toBe('failed');
});
