import { startTestServer } from '../../dev/testing';
import { crowdOf, openVote } from '../../dev/testing/fixtures/openVote';
import { passFor } from '../../dev/testing/fixtures/passFor';
import {
  DINNER_LASTS,
  MINUTE,
  readAppLink,
  refusals,
  restingGlances,
} from '../../domain';
import { fetchGlance, sendAnswer } from '../../src/api/glance';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

/** Maya has started a vote, and Jonas has a widget. */
async function widgetInVote(mode = 'swipe') {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const vote = await openVote(server, [maya, jonas], { mode });
  const pass = await passFor(server, jonas);
  return {
    ...vote,
    maya,
    jonas,
    pass,
    names: (await vote.stored.deck()).cards.map(({ name }) => name),
    draft: server.db.drafts(jonas.uid).doc(vote.key.voteId),
    send: answer => sendAnswer(pass, { ...vote.key, ...answer }),
  };
}

test('single answers build the draft, and the last one casts it', async () => {
  const { pass, key, placeIds, names, send, draft, stored, yesTo } =
    await widgetInVote();
  const { deadline } = await stored.vote();
  let glance = await fetchGlance(pass);
  expect(glance).toMatchObject({
    state: 'voting',
    title: names[0],
    progress: `1 of ${placeIds.length}`,
    credit: expect.stringContaining('Google Maps'),
    deadline,
    refreshAt: deadline - 10 * MINUTE,
  });
  expect(readAppLink(glance.link)).toEqual({ name: 'Vote', params: key });
  expect(await (await fetch(glance.webLink)).text()).toContain(glance.link);

  for (const [position, placeId] of placeIds.entries()) {
    expect(glance.card.placeId).toBe(placeId);
    expect(await stored.ballots()).toEqual([]);
    glance = await send({ placeId, isYes: position === 2 });
  }
  expect(await stored.ballots()).toMatchObject([yesTo(2)]);
  expect(glance).toMatchObject({
    state: 'voted',
    title: '1 of 2 voted',
    detail: 'Waiting for Maya',
  });
  expect(glance.standings[0]).toMatchObject({
    name: names[2],
    score: '1 of 1',
    share: 1,
  });

  // A button on a surface that is behind.
  expect((await send({ placeId: placeIds[0], isYes: true })).state).toBe(
    'voted',
  );
  expect(await stored.ballots()).toMatchObject([yesTo(2)]);
  expect((await draft.get()).exists).toBe(false);
});

test('a double tap answers one card, and a card carries its cautions', async () => {
  const { key, placeIds, send, stored } = await widgetInVote();
  const { cards } = await stored.deck();
  cards[1].cautions = [{ severity: 'warning', text: 'Peanut allergy: ask' }];
  await server.db.decks(key.groupId).doc(key.voteId).update({ cards });

  await send({ placeId: placeIds[0], isYes: true });
  const { card } = await send({ placeId: placeIds[0], isYes: true });
  expect(card).toMatchObject({
    placeId: placeIds[1],
    caution: 'Peanut allergy: ask',
  });
});

test('a draft finished in the app but not submitted can be cast from a widget', async () => {
  const { pass, key, placeIds, send, draft, stored, yesTo } =
    await widgetInVote();
  await draft.set({
    groupId: key.groupId,
    ...yesTo(0),
    ranking: [],
    updatedAt: server.now(),
  });
  const { card, progress } = await fetchGlance(pass);
  expect(progress).toBe('Last one');
  await send({ placeId: card.placeId, isYes: true });
  expect(await stored.ballots()).toMatchObject([yesTo(0, placeIds.length - 1)]);
});

test('a ranking replaces an earlier ballot, even one from a clock that is ahead', async () => {
  const { jonas, placeIds, send, cast, stored } = await widgetInVote('rank');
  const castAt = server.now() + 5 * MINUTE;
  await cast(jonas, { ranking: placeIds }, castAt);
  await send({ ranking: placeIds.toReversed() });
  const [ballot] = await stored.ballots();
  expect(ballot.ranking).toEqual(placeIds.toReversed());
  expect(ballot.castAt).toBeGreaterThan(castAt);
});

test('an answer that does not fit the ballot is refused', async () => {
  const rank = await widgetInVote('rank');
  const swipe = await widgetInVote('swipe');
  const [first, ...rest] = rank.placeIds;
  for (const [{ send, stored, draft }, answer] of [
    [rank, { ranking: rest }],
    [rank, { ranking: [rest[0], ...rest] }],
    [rank, { ranking: ['elsewhere', ...rest] }],
    [rank, { placeId: first, isYes: true }],
    [swipe, { ranking: swipe.placeIds }],
    [swipe, { placeId: 'elsewhere', isYes: true }],
    [swipe, { placeId: swipe.placeIds[0], isYes: 'yes' }],
  ]) {
    expect((await send(answer)).notice).toBe(refusals.badRequest);
    expect(await stored.ballots()).toEqual([]);
    expect((await draft.get()).exists).toBe(false);
  }
});

test('the last ballot brings the winner, then who is on the way, until the evening is over', async () => {
  const { maya, pass, key, placeIds, names, send, cast } =
    await widgetInVote('rank');
  await cast(maya, { ranking: placeIds });
  expect(await send({ ranking: placeIds })).toMatchObject({
    state: 'winner',
    title: names[0],
  });

  await maya.call('announceOnMyWay', {
    groupId: key.groupId,
    dinnerId: key.voteId,
  });
  expect((await fetchGlance(pass)).progress).toBe('On the way: Maya');

  server.clock.advance(DINNER_LASTS);
  expect(await fetchGlance(pass)).toEqual(restingGlances.noVote);
});

test('of two open votes, one still to answer comes before one that closes sooner', async () => {
  const { maya, jonas, pass, key, placeIds, send } = await widgetInVote('rank');
  const later = await openVote(server, [maya, jonas], { minutes: 60 });
  expect((await fetchGlance(pass)).vote).toEqual(key);
  await send({ ranking: placeIds });
  expect((await fetchGlance(pass)).vote).toEqual(later.key);
  expect((await fetchGlance(pass, key)).state).toBe('voted');
});

test('after the deadline the answer is "Vote closed", and nothing is stored', async () => {
  const { placeIds, send, stored } = await widgetInVote('rank');
  server.clock.advance(30 * MINUTE);
  expect(await send({ ranking: placeIds })).toMatchObject({
    state: 'winner',
    notice: 'Vote closed',
  });
  expect(await stored.ballots()).toEqual([]);
});

test('a stranger and a removed member neither see the vote nor answer it', async () => {
  const { maya, jonas, pass, key, placeIds, stored } =
    await widgetInVote('rank');
  await maya.call('removeMember', {
    groupId: key.groupId,
    memberId: jonas.uid,
  });
  for (const outsider of [pass, await passFor(server, await server.person())]) {
    expect(await fetchGlance(outsider, key)).toEqual(restingGlances.noVote);
    expect(await sendAnswer(outsider, { ...key, ranking: placeIds })).toEqual({
      ...restingGlances.noVote,
      notice: refusals.notFound,
    });
  }
  expect(await stored.ballots()).toEqual([]);
});

test('someone removed after the close no longer sees the winner', async () => {
  const { maya, jonas, pass, key } = await widgetInVote();
  await maya.call('closeVote', key);
  expect((await fetchGlance(pass)).state).toBe('winner');
  await maya.call('removeMember', {
    groupId: key.groupId,
    memberId: jonas.uid,
  });
  expect(await fetchGlance(pass)).toEqual(restingGlances.noVote);
});

test('racing Close now, each ballot is either counted or told "Vote closed"', async () => {
  const [starter, ...voters] = await crowdOf(server, 7);
  const { key, placeIds, stored } = await openVote(
    server,
    [starter, ...voters],
    { mode: 'rank' },
  );
  const [early, late, ...racers] = await Promise.all(
    voters.map(voter => passFor(server, voter)),
  );
  const rank = async pass =>
    (await sendAnswer(pass, { ...key, ranking: placeIds })).notice;

  const first = await rank(early);
  const racing = racers.map(rank);
  await Promise.race(racing);
  await starter.call('closeVote', key);
  const notices = [first, await rank(late), ...(await Promise.all(racing))];

  const counted = (await stored.ballots()).map(({ userId }) => userId);
  expect(notices.slice(0, 2)).toEqual([undefined, 'Vote closed']);
  expect(notices).toEqual(
    voters.map(({ uid }) =>
      counted.includes(uid) ? undefined : 'Vote closed',
    ),
  );
  expect((await stored.vote()).result.ballotCount).toBe(counted.length);
});

test('a glance says when its group is muted or New votes is off, and still shows the vote', async () => {
  const { pass, key, jonas } = await widgetInVote();
  const settings = server.db.notificationSettings(jonas.uid).doc(jonas.uid);
  for (const [topicsOff, mutedGroupIds, isMuted] of [
    [['chat'], ['another'], false],
    [['votes'], [], true],
    [[], [key.groupId], true],
  ]) {
    await settings.set({ topicsOff, mutedGroupIds });
    expect(await fetchGlance(pass)).toMatchObject({ state: 'voting', isMuted });
  }
});
