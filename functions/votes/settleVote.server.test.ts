import { startTestServer } from '../../dev/testing';
import { openVote } from '../../dev/testing/fixtures/openVote';
import { HOUR, MINUTE } from '../../domain';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

let maya, jonas, key, placeIds, stored, cast, yesTo;
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  ({ key, placeIds, stored, cast, yesTo } = await openVote(server, [
    maya,
    jonas,
  ]));
});

async function closeWithYesTo(...positions) {
  await cast(jonas, yesTo(...positions));
  await maya.call('closeVote', key);
  return stored.vote();
}

const setOff = person =>
  person.call('announceOnMyWay', {
    groupId: key.groupId,
    dinnerId: key.voteId,
  });
const switchFrom = (fromPlaceId, person = maya) =>
  person.call('switchToRunnerUp', { ...key, fromPlaceId });
const reasonOf = call =>
  call.then(
    () => 'accepted',
    ({ reason }) => reason,
  );

async function expectWinnerEverywhere(placeId, how) {
  expect((await stored.vote()).winnerPlaceId).toBe(placeId);
  expect((await stored.dinner()).placeId).toBe(placeId);
  expect((await stored.group()).recentWinners).toMatchObject([
    { voteId: key.voteId, placeId },
  ]);
  expect((await stored.news('winner')).at(-1).news).toMatchObject({
    placeId,
    how,
  });
}

describe('Settle It', () => {
  test('draws one of the tied places, stores the draw and never draws again', async () => {
    await cast(jonas, yesTo(2, 6, 7));
    await maya.call('settleVote', key);
    const vote = await stored.vote();
    await maya.call('settleVote', key);

    expect(vote).toMatchObject({
      status: 'settled',
      draw: { calledBy: maya.uid },
    });
    expect(vote.draw.candidates.toSorted()).toEqual(
      [2, 6, 7].map(n => placeIds[n]).sort(),
    );
    expect(vote.draw.candidates).toContain(vote.draw.placeId);
    await expectWinnerEverywhere(vote.draw.placeId, 'draw');
    expect(await stored.vote()).toEqual(vote);
    expect(await stored.news('winner')).toHaveLength(1);
  });

  test('draws among the first three cards when nobody has voted', async () => {
    await maya.call('settleVote', key);
    expect((await stored.vote()).draw.candidates).toEqual(placeIds.slice(0, 3));
  });

  test('takes a clear leader', async () => {
    await cast(jonas, yesTo(8));
    await maya.call('settleVote', key);
    expect((await stored.vote()).status).toBe('settled');
    await expectWinnerEverywhere(placeIds[8], 'count');
  });

  test('is the starter’s alone', async () => {
    expect(await reasonOf(jonas.call('settleVote', key))).toBe('notStarter');
  });

  test('works just after a tied close, and keeps the count', async () => {
    const { result } = await closeWithYesTo(1, 2);
    server.clock.advance(9 * MINUTE);
    await maya.call('settleVote', key);

    const vote = await stored.vote();
    expect(vote).toMatchObject({ status: 'settled', result });
    await expectWinnerEverywhere(vote.draw.placeId, 'draw');
  });

  test('is refused ten minutes after the close, or once someone is on the way', async () => {
    const closed = await closeWithYesTo(1, 2);
    server.clock.advance(10 * MINUTE);
    expect(await reasonOf(maya.call('settleVote', key))).toBe(
      'tooLateToSettle',
    );

    server.clock.reset();
    await setOff(jonas);
    expect(await reasonOf(maya.call('settleVote', key))).toBe(
      'someoneOnTheWay',
    );
    expect(await stored.vote()).toEqual(closed);
  });

  test('leaves a vote that has just closed with a clear winner as it is', async () => {
    const closed = await closeWithYesTo(1);
    await maya.call('settleVote', key);
    expect(await stored.vote()).toEqual(closed);
  });

  test('never draws a place that had no table', async () => {
    const { winnerPlaceId } = await closeWithYesTo(1, 2, 3);
    await switchFrom(winnerPlaceId);
    await maya.call('settleVote', key);

    const { candidates } = (await stored.vote()).draw;
    expect(candidates).toHaveLength(2);
    expect(candidates).not.toContain(winnerPlaceId);
  });
});

describe('switching to the runner-up', () => {
  test('moves the dinner and those on the way, once however often it is sent', async () => {
    const { result } = await closeWithYesTo(5);
    await setOff(jonas);
    await switchFrom(placeIds[5]);
    await switchFrom(placeIds[5]);

    await expectWinnerEverywhere(result.standings[1].placeId, 'runnerUp');
    expect(await stored.vote()).toMatchObject({
      result,
      passedOver: [placeIds[5]],
    });
    expect(Object.keys((await stored.dinner()).onTheWay)).toEqual([jonas.uid]);
    expect(await stored.news('winner')).toHaveLength(2);
  });

  test('goes down the standings until no place is left', async () => {
    const { standings } = (await closeWithYesTo(5)).result;
    for (const { placeId } of standings.slice(0, -1)) {
      await switchFrom(placeId);
    }
    expect(await reasonOf(switchFrom(standings.at(-1).placeId))).toBe(
      'noRunnerUp',
    );
  });

  test('needs the starter, the current winner and a dinner still to come', async () => {
    expect(await reasonOf(switchFrom(placeIds[5]))).toBe('noPlaceYet');
    await closeWithYesTo(5);
    expect(await reasonOf(switchFrom(placeIds[5], jonas))).toBe('notStarter');
    expect(await reasonOf(switchFrom(placeIds[4]))).toBe('winnerChanged');
    server.clock.advance(6 * HOUR);
    expect(await reasonOf(switchFrom(placeIds[5]))).toBe('dinnerOver');
  });
});

describe('On my way', () => {
  test('posts once per person per dinner', async () => {
    await closeWithYesTo(5);
    await setOff(jonas);
    await setOff(maya);
    const dinner = await stored.dinner();
    await setOff(jonas);

    expect(await stored.dinner()).toEqual(dinner);
    expect(await stored.news('onMyWay')).toMatchObject(
      [jonas, maya].map(({ uid }) => ({
        kind: 'onMyWay',
        senderId: uid,
        news: { placeId: placeIds[5] },
      })),
    );
  });

  test('waits until three hours before a later meal, planned or not', async () => {
    const mealAt = server.now() + 24 * HOUR;
    ({ key } = await openVote(server, [maya, jonas], { mealAt }));
    await maya.call('closeVote', key);
    expect(await reasonOf(setOff(jonas))).toBe('tooEarlyToSetOff');
    server.clock.advance(21 * HOUR);
    expect(await reasonOf(setOff(jonas))).toBe('accepted');
  });

  test('needs a place to go to, and a dinner that is not over', async () => {
    expect(await reasonOf(setOff(jonas))).toBe('noPlaceYet');
    await closeWithYesTo(5);
    server.clock.advance(6 * HOUR);
    expect(await reasonOf(setOff(jonas))).toBe('dinnerOver');
  });
});
