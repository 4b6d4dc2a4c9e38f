import { startTestServer } from '../../dev/testing';
import {
  layTable,
  tableAt,
  totalsOf,
} from '../../dev/testing/fixtures/dinnerTable';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { meterFirestore } from '../../dev/testing/meterFirestore';
import { HOUR, noAnswers } from '../../domain';
import { sampleDinner } from '../../domain/visits/testing/sampleDinner';
import { removeVisit } from '../../src/api/visits';

let server, maya, jonas, group;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([maya, jonas]);
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const setOff = (table, person) =>
  table.following(() => person.call('announceOnMyWay', table.key));

test('"On my way" makes one visit, which follows the dinner to the runner-up', async () => {
  const { key, stored } = await openVoteIn(server, group.id, maya);
  await maya.call('closeVote', key);
  const table = tableAt(server, { groupId: group.id, dinnerId: key.voteId });
  await setOff(table, jonas);
  await server.fire('followDinner', table.key, undefined, await table.dinner());
  await table.count(jonas);

  const { placeId, onTheWay, diners } = await table.dinner();
  expect(diners).toEqual({ [jonas.uid]: noAnswers });
  expect((await server.db.visits(jonas.uid).get()).size).toBe(1);
  expect(await table.visit(jonas)).toMatchObject({
    placeId,
    askAt: onTheWay[jonas.uid] + 2 * HOUR,
  });
  expect(await table.visit(maya)).toBeUndefined();

  await table.following(() =>
    maya.call('switchToRunnerUp', { ...key, fromPlaceId: placeId }),
  );
  const { winnerPlaceId } = await stored.vote();
  expect(winnerPlaceId).not.toBe(placeId);
  expect((await table.visit(jonas)).placeId).toBe(winnerPlaceId);
});

test('a vote that merely closes costs no read and no write, planned or not', async () => {
  const planned = sampleDinner({
    mealAt: server.now() + HOUR,
    rsvps: { [maya.uid]: 'going' },
  });
  const key = { groupId: 'g', dinnerId: 'd' };
  expect(
    await meterFirestore(async () => {
      await server.fire('followDinner', key, undefined, sampleDinner());
      await server.fire(
        'followDinner',
        key,
        { ...planned, placeId: null },
        planned,
      );
    }),
  ).toEqual({ reads: 0, writes: 0 });
});

test('Going becomes a visit when the meal begins, at its latest time', async () => {
  const table = await layTable(server, group.id, {
    mealAt: server.now() + HOUR,
    rsvps: { [maya.uid]: 'going', [jonas.uid]: 'maybe' },
  });
  const mealAt = table.mealAt + HOUR;
  await table.change({ mealAt });
  server.clock.advance(HOUR);
  await server.sweep();
  expect(await table.visit(maya)).toBeUndefined();

  server.clock.advance(HOUR);
  await server.sweep();
  expect(await table.visit(maya)).toMatchObject({
    date: mealAt,
    askAt: mealAt + 2 * HOUR,
  });
  expect(await table.visit(jonas)).toBeUndefined();
  expect((await server.db.awaitedDinners().get()).size).toBe(0);
});

test('Going becomes a visit when a meal that has begun gets its place', async () => {
  const table = await layTable(server, group.id, {
    placeId: null,
    rsvps: { [maya.uid]: 'going' },
  });
  expect(await table.visit(maya)).toBeUndefined();
  await table.change({ placeId: 'late' });
  expect(await table.visit(maya)).toMatchObject({
    placeId: 'late',
    status: 'went',
  });
});

test('a skipped dinner takes its visits and answers with it, and brings them back', async () => {
  const table = await layTable(server, group.id);
  await table.went(maya, { busy: 'packed' });

  await table.change({ isSkipped: true, placeId: null });
  await table.count(maya);
  expect((await table.visit(maya)).status).toBe('calledOff');
  expect((await table.dinner()).diners).toEqual({});
  expect((await totalsOf(server, table.placeId)).answerCount).toBe(0);

  await table.change({ isSkipped: false, placeId: table.placeId });
  await table.count(maya);
  expect(await table.visit(maya)).toMatchObject({
    status: 'went',
    askAt: null,
  });
  expect(await totalsOf(server, table.placeId)).toMatchObject({
    answerCount: 1,
    busy: 'packed',
  });
});

test('a removed visit comes back only by "I went", and without its question', async () => {
  const table = await layTable(server, group.id, {
    rsvps: { [maya.uid]: 'going' },
  });
  await removeVisit(await maya.backend(), await table.visit(maya));
  await setOff(table, maya);
  await table.change({ isSkipped: true });
  await table.change({ isSkipped: false, placeId: 'elsewhere' });
  expect((await table.visit(maya)).status).toBe('removed');

  await table.went(maya);
  expect(await table.visit(maya)).toMatchObject({
    status: 'went',
    placeId: 'elsewhere',
    askAt: null,
  });
});

test('a late trigger does not move visits back to an old place', async () => {
  const table = await layTable(server, group.id, {
    rsvps: { [maya.uid]: 'going' },
  });
  const old = await table.dinner();
  await table.change({ placeId: 'newer' });
  await server.fire('followDinner', table.key, undefined, old);
  expect((await table.visit(maya)).placeId).toBe('newer');
});

test('someone who has left the group gets no visit', async () => {
  await jonas.call('leaveGroup', { groupId: group.id });
  const table = await layTable(server, group.id, {
    rsvps: { [jonas.uid]: 'going' },
  });
  expect(await table.visit(jonas)).toBeUndefined();
  await expect(table.went(jonas)).rejects.toMatchObject({
    reason: 'notMember',
  });
});

test('"I went" is refused for a dinner that is to come, skipped or without a place', async () => {
  for (const changes of [
    { mealAt: server.now() + HOUR },
    { isSkipped: true },
    { placeId: null },
  ]) {
    const table = await layTable(server, group.id, changes);
    await expect(table.went(maya)).rejects.toMatchObject({
      reason: 'dinnerNotHeld',
    });
  }
});
