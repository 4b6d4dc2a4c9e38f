import { startTestServer } from '../../dev/testing';
import {
  crowdOf,
  openVote,
  recordsOfVote,
  voteRequest,
} from '../../dev/testing/fixtures/openVote';
import { MINUTE, scoreVote } from '../../domain';
import { recordsOf } from '../core/database';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

test.each([1, 4, 8])(
  'ballots racing a Close now sent after %i of them are each counted or refused',
  async headStart => {
    const people = await crowdOf(server, 13);
    const [starter, ...voters] = people;
    const { key, stored, cast, yesTo } = await openVote(server, people);
    await Promise.all(voters.map(voter => voter.backend()));
    const waiting = [...voters];
    const accepted = [];
    const refusals = [];
    let closing;

    // Three ballots are in flight at any moment, so some overlap the close.
    async function keepVoting() {
      for (let voter = waiting.pop(); voter; voter = waiting.pop()) {
        await cast(voter, yesTo(waiting.length % 10, 3)).then(
          () => accepted.push(voter.uid),
          ({ reason }) => refusals.push(reason),
        );
        if (accepted.length >= headStart) {
          closing ??= starter.call('closeVote', key);
        }
      }
    }
    await Promise.all([keepVoting(), keepVoting(), keepVoting()]);
    await closing;

    const ballots = await stored.ballots();
    const { cards } = await stored.deck();
    expect(ballots.map(({ userId }) => userId).sort()).toEqual(accepted.sort());
    expect(refusals).toEqual(
      Array(voters.length - accepted.length).fill('voteClosed'),
    );
    expect((await stored.vote()).result).toMatchObject({
      ballotCount: accepted.length,
      standings: scoreVote({ mode: 'swipe', places: cards, ballots }),
    });
  },
);

test('Close now, Settle It and the deadline at once leave one winner', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { key, stored, cast, yesTo } = await openVote(server, [maya, jonas]);
  await cast(jonas, yesTo(0, 1, 2, 3));
  server.clock.advance(30 * MINUTE);
  await Promise.all([
    maya.call('closeVote', key),
    maya.call('settleVote', key),
    maya.call('settleVote', key),
    server.sweep(),
  ]);

  const { status, draw, winnerPlaceId } = await stored.vote();
  const news = (await stored.news('winner')).map(message => message.news);
  expect(status).toBe('settled');
  expect([
    draw,
    news.at(-1),
    await stored.dinner(),
    ...(await stored.group()).recentWinners,
  ]).toMatchObject(Array(4).fill({ placeId: winnerPlaceId }));
  // If the close came first, the draw followed it as it may after any tie.
  expect([['draw'], ['count', 'draw']]).toContainEqual(
    news.map(({ how }) => how),
  );
});

test('two starters at once, one of them tapping twice, end up in one vote', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const { id: groupId } = await server.group([maya, jonas]);
  const mayas = voteRequest(groupId);
  const replies = await Promise.all([
    maya.call('startVote', mayas),
    jonas.call('startVote', voteRequest(groupId)),
    maya.call('startVote', mayas),
  ]);

  const { voteId } = replies[0];
  expect(replies).toMatchObject(Array(3).fill({ voteId }));
  expect(
    replies
      .slice(1)
      .map(({ outcome }) => outcome)
      .sort(),
  ).toEqual(['alreadyOpen', 'started']);
  expect(recordsOf(await server.db.votes(groupId).get())).toMatchObject([
    { id: voteId, status: 'open' },
  ]);
  expect(
    await recordsOfVote(server, { groupId, voteId }).news('voteStarted'),
  ).toHaveLength(1);
});

test('a double tap on the runner-up or On my way acts once', async () => {
  const [maya] = await server.people('Maya');
  const { key, stored } = await openVote(server, [maya]);
  await maya.call('closeVote', key);
  const { winnerPlaceId: fromPlaceId, dinnerId } = await stored.vote();

  for (const action of ['switchToRunnerUp', 'announceOnMyWay']) {
    const tap = () => maya.call(action, { ...key, fromPlaceId, dinnerId });
    await Promise.all([tap(), tap()]);
  }
  expect((await stored.vote()).passedOver).toEqual([fromPlaceId]);
  expect(await stored.news('onMyWay')).toHaveLength(1);
});
