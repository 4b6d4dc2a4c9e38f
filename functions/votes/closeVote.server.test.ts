import { votes } from '.';
import { freshId, startTestServer } from '../../dev/testing';
import {
  openVote,
  openVoteIn,
  voteRequest,
} from '../../dev/testing/fixtures/openVote';
import { MINUTE } from '../../domain';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

let maya, jonas, priya;
beforeEach(async () => {
  [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
});

test('the last ballot closes the vote, and the dinner, the group and the chat follow', async () => {
  const { key, placeIds, stored, cast, yesTo, fireTrigger } = await openVote(
    server,
    [maya, jonas, priya],
  );
  await cast(maya, yesTo(4, 1));
  await cast(jonas, yesTo(4));
  await fireTrigger(jonas);
  expect((await stored.vote()).status).toBe('open');

  await cast(priya, { satOut: true });
  await fireTrigger(priya);
  await fireTrigger(priya);

  const winner = { voteId: key.voteId, placeId: placeIds[4] };
  const vote = await stored.vote();
  expect(vote).toMatchObject({
    status: 'closed',
    winnerPlaceId: winner.placeId,
    result: { closedBy: 'everyone', ballotCount: 2, tieBreak: null },
  });
  expect(vote.result.standings.slice(0, 2)).toEqual([
    { placeId: placeIds[4], score: 1 },
    { placeId: placeIds[1], score: 0.5 },
  ]);
  expect(await stored.dinner()).toMatchObject(winner);
  expect((await stored.group()).recentWinners).toEqual([
    { ...winner, mealAt: vote.mealAt },
  ]);
  expect(await stored.news('winner')).toMatchObject([
    { senderId: null, news: { ...winner, how: 'count' } },
  ]);
});

test('a changed ranking counts once, as it was last cast', async () => {
  const { key, placeIds, stored, cast } = await openVote(
    server,
    [maya, jonas],
    { mode: 'rank' },
  );
  const ranking = placeIds.toReversed();
  await cast(jonas, { ranking: placeIds }, 1);
  await cast(jonas, { ranking }, 3);
  await cast(jonas, { ranking: placeIds }, 2);
  await maya.call('closeVote', key);

  expect((await stored.vote()).result).toMatchObject({
    closedBy: 'starter',
    standings: ranking.map((placeId, index) => ({ placeId, score: 9 - index })),
  });
});

test('Close now sent twice closes once', async () => {
  const { key, stored } = await openVote(server, [maya, jonas]);
  await maya.call('closeVote', key);
  const closed = await stored.vote();
  await maya.call('closeVote', key);

  expect(await stored.vote()).toEqual(closed);
  expect(await stored.news('winner')).toMatchObject([{ senderId: maya.uid }]);
});

test('a ballot whose reply was lost is a success after the close, and a late one is not stored', async () => {
  const { key, stored, cast, yesTo } = await openVote(server, [
    maya,
    jonas,
    priya,
  ]);
  await cast(jonas, yesTo(0), 1);
  await maya.call('closeVote', key);

  await cast(jonas, yesTo(0), 1);
  await expect(cast(jonas, yesTo(1), 2)).rejects.toThrow('Vote closed');
  await expect(cast(priya, yesTo(1))).rejects.toThrow('Vote closed');
  expect(await stored.ballots()).toMatchObject([
    { userId: jonas.uid, ...yesTo(0) },
  ]);
});

describe('the deadline', () => {
  test('closes a vote with no app open, and the best-rated place wins if nobody voted', async () => {
    const { stored } = await openVote(server, [maya, jonas]);
    server.clock.advance(29 * MINUTE);
    await server.sweep();
    expect((await stored.vote()).status).toBe('open');

    server.clock.advance(MINUTE);
    await server.sweep();
    const { result, winnerPlaceId } = await stored.vote();
    const { cards } = await stored.deck();
    expect(result).toMatchObject({ closedBy: 'deadline', ballotCount: 0 });
    expect(cards.find(card => card.placeId === winnerPlaceId).rating).toBe(
      Math.max(...cards.map(card => card.rating ?? 0)),
    );
  });

  test('is the server’s: an early countdown closes nothing, and any member’s does on time', async () => {
    const { key, stored } = await openVote(server, [maya, jonas]);
    await maya.call('closeVote', { ...key, onlyIfDue: true });
    expect((await stored.vote()).status).toBe('open');

    server.clock.advance(30 * MINUTE);
    await jonas.call('closeVote', { ...key, onlyIfDue: true });
    expect((await stored.vote()).result.closedBy).toBe('deadline');
  });

  test('refuses ballots before anything has closed the vote', async () => {
    server.clock.advance(-31 * MINUTE);
    const { stored, cast, yesTo } = await openVote(server, [maya, jonas]);

    await expect(cast(jonas, yesTo(0))).rejects.toThrow('Vote closed');
    expect(await stored.ballots()).toEqual([]);
  });

  test('ends a vote whose cards have expired', async () => {
    const { key, placeIds, stored, cast, yesTo } = await openVote(server, [
      maya,
      jonas,
    ]);
    await cast(jonas, yesTo(2));
    await server.db.decks(key.groupId).doc(key.voteId).delete();
    server.clock.advance(30 * MINUTE);
    await server.sweep();

    expect((await stored.vote()).winnerPlaceId).toBe(placeIds[2]);
  });
});

describe('when members change', () => {
  test('a removed member’s ballot is dropped, and they cannot cast another', async () => {
    const { key, placeIds, stored, cast, yesTo } = await openVote(server, [
      maya,
      jonas,
      priya,
    ]);
    await cast(priya, yesTo(3));
    await cast(jonas, yesTo(5));
    await maya.call('removeMember', {
      groupId: key.groupId,
      memberId: priya.uid,
    });

    await expect(cast(priya, yesTo(3))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await maya.call('closeVote', key);
    expect(await stored.vote()).toMatchObject({
      winnerPlaceId: placeIds[5],
      result: { ballotCount: 1, closedBy: 'starter' },
    });
  });

  test('the vote closes when the only one still to vote leaves', async () => {
    const { key, stored, cast, yesTo } = await openVote(server, [maya, jonas]);
    await cast(maya, yesTo(0));
    await jonas.call('leaveGroup', key);

    expect((await stored.vote()).result.closedBy).toBe('everyone');
  });

  test('the cards speak for whoever is in the group now', async () => {
    const host = await server.person({ tastes: { cuisines: ['thai'] } });
    const guest = await server.person({ tastes: { allergens: ['peanut'] } });
    const filters = { ...voteRequest('').filters, cuisines: ['thai'] };
    const { key, stored } = await openVote(server, [host], { filters });
    const topCard = async () => (await stored.deck()).cards[0];
    const alone = await topCard();
    expect(alone).toMatchObject({ reason: 'You love Thai', cautions: [] });

    await guest.call('joinGroup', { code: (await stored.group()).inviteCode });
    expect(await topCard()).toEqual({
      ...alone,
      reason: '1 of you loves Thai',
      cautions: [
        { severity: 'warning', text: 'Peanut allergy: ask the restaurant' },
      ],
    });

    await guest.call('leaveGroup', key);
    expect(await topCard()).toEqual(alone);
  });

  test('a late joiner may vote, and is waited for', async () => {
    const { stored, cast, yesTo, fireTrigger } = await openVote(server, [maya]);
    await jonas.call('joinGroup', { code: (await stored.group()).inviteCode });
    await cast(maya, yesTo(0));
    await fireTrigger(maya);
    await cast(jonas, yesTo(0));
    await fireTrigger(jonas);

    expect((await stored.vote()).result).toMatchObject({
      closedBy: 'everyone',
      ballotCount: 2,
    });
  });

  test('the owner may close only once the starter has left', async () => {
    const group = await server.group([maya, jonas, priya]);
    const { key, stored } = await openVoteIn(server, group.id, jonas);
    const refused = { reason: 'notStarter' };
    await expect(maya.call('closeVote', key)).rejects.toMatchObject(refused);

    await jonas.call('leaveGroup', key);
    await expect(priya.call('closeVote', key)).rejects.toMatchObject(refused);
    await maya.call('closeVote', key);
    expect((await stored.vote()).status).toBe('closed');
  });

  test('a trigger that arrives after the group is deleted does nothing', async () => {
    const { key, stored, cast, yesTo, fireTrigger } = await openVote(server, [
      maya,
    ]);
    await cast(maya, yesTo(0));
    await maya.call('deleteGroup', key);
    await fireTrigger(maya);

    expect(await stored.dinner()).toBeUndefined();
  });
});

test('strangers and ex-members, even the starter, can do nothing with a vote', async () => {
  const group = await server.group([maya, jonas]);
  const { key, placeIds, stored } = await openVoteIn(server, group.id, jonas);
  await jonas.call('leaveGroup', key);
  server.clock.advance(30 * MINUTE);
  const input = {
    ...voteRequest(group.id, key),
    dinnerId: key.voteId,
    fromPlaceId: placeIds[0],
  };

  for (const outsider of [jonas, priya]) {
    for (const { name } of votes.actions) {
      await expect(outsider.call(name, input)).rejects.toMatchObject({
        reason: 'notMember',
      });
    }
  }
  expect((await stored.vote()).status).toBe('open');
});

test.each(['closeVote', 'settleVote'])(
  '%s says when there is no such vote',
  async action => {
    const { id: groupId } = await server.group([maya]);
    await expect(
      maya.call(action, { groupId, voteId: freshId() }),
    ).rejects.toMatchObject({ reason: 'notFound' });
  },
);
