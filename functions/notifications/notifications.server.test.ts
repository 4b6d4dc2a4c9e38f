import { notifications } from '.';
import { freshId, startTestServer } from '../../dev/testing';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { passFor } from '../../dev/testing/fixtures/passFor';
import {
  announceChat,
  giveToken,
  recordingSender,
} from '../../dev/testing/fixtures/pushes';
import { splitAmong } from '../../dev/testing/fixtures/splitAmong';
import { meterFirestore } from '../../dev/testing/meterFirestore';
import { DAY, hearEverything, HOUR, MINUTE, readAppLink } from '../../domain';
import { sendMessage } from '../../src/api/chat';
import { sendAnswer } from '../../src/api/glance';
import { saveNotificationSettings } from '../../src/api/notifications';
import { blockPerson } from '../../src/api/safety';
import { postNews } from '../chat/postNews';
import { deleteIfUnchanged } from './deleteIfUnchanged';

const { sendPush, sentTo } = recordingSender();
let server, maya, jonas, priya, group;

beforeAll(async () => {
  server = await startTestServer({ services: { sendPush } });
});
beforeEach(async () => {
  const people = await server.people('Maya', 'Jonas', 'Priya');
  [maya, jonas, priya] = people;
  group = await server.group(people, { name: 'Crew' });
  await Promise.all(people.map(person => giveToken(person)));
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const heardBy = person => sentTo(person).map(({ body }) => body.split('\n')[0]);
const announce = () => announceChat(server, group.id);
const startVote = changes => openVoteIn(server, group.id, maya, changes);
const choose = async (person, changes) =>
  saveNotificationSettings(await person.backend(), person.uid, {
    ...hearEverything,
    ...changes,
  });

async function say(person, body) {
  await sendMessage(await person.backend(), person.uid, {
    groupId: group.id,
    messageId: freshId(),
    body,
  });
  await announce();
}

test('a new vote reaches everyone but its starter once, with its top card, however often the trigger runs', async () => {
  const { key, placeIds, stored } = await startVote();
  await Promise.all([announce(), announce()]);
  await announce();

  expect(sentTo(maya)).toEqual([]);
  expect(heardBy(priya)).toEqual(['Maya started a vote.']);
  const [note] = sentTo(jonas);
  expect(note).toMatchObject({
    title: 'Crew',
    card: { ...key, placeId: placeIds[0] },
  });
  expect(note.body).toContain((await stored.deck()).cards[0].name);
  expect(note.body).toContain('Google Maps');
  expect(readAppLink(note.link)).toEqual({ name: 'Vote', params: key });
});

test('a rank vote has no Yes and No', async () => {
  await startVote({ mode: 'rank' });
  await announce();
  expect(sentTo(jonas).map(({ card }) => card)).toEqual([undefined]);
});

test('ten minutes before the end, those who have not voted are asked their next card, once', async () => {
  const { key, placeIds, cast, yesTo } = await startVote();
  await cast(priya, yesTo(0));
  await sendAnswer(await passFor(server, jonas), {
    ...key,
    placeId: placeIds[0],
    isYes: true,
  });
  server.clock.advance(19 * MINUTE);
  await server.sweep();
  expect(heardBy(jonas)).toEqual([]);

  server.clock.advance(MINUTE);
  await Promise.all([server.sweep(), server.sweep()]);
  expect(heardBy(maya)).toEqual(['10 minutes left to vote.']);
  expect(sentTo(jonas).map(({ card }) => card.placeId)).toEqual([placeIds[1]]);
  expect(heardBy(priya)).toEqual([]);
});

test('a ten-minute vote has no last call on top of its announcement', async () => {
  await startVote({ minutes: 10 });
  await server.sweep();
  expect(heardBy(jonas)).toEqual([]);
});

test('a vote takes one nudge, from a member, while it is open', async () => {
  const { key, cast, yesTo } = await startVote();
  const [stranger] = await server.people('Sam');
  await cast(priya, yesTo(0));
  await expect(stranger.call('nudge', key)).rejects.toMatchObject({
    reason: 'notMember',
  });

  await maya.call('nudge', key);
  await priya.call('nudge', key);
  expect([maya, jonas, priya].map(heardBy)).toEqual([
    [],
    ['Maya is waiting for your vote.'],
    [],
  ]);

  await maya.call('closeVote', key);
  await expect(priya.call('nudge', key)).rejects.toMatchObject({
    reason: 'voteClosed',
  });
});

test('the winner, On my way and the after-dinner question follow, and a closed vote is not announced', async () => {
  const { key, cast, yesTo, stored } = await startVote();
  const dinnerKey = { groupId: group.id, dinnerId: key.voteId };
  await cast(priya, yesTo(2));
  await maya.call('closeVote', key);
  await jonas.call('announceOnMyWay', dinnerKey);
  await announce();
  await server.fire(
    'followDinner',
    dinnerKey,
    undefined,
    await stored.dinner(),
  );
  const [visit] = (await server.db.visits(jonas.uid).get()).docs;
  server.clock.set(visit.data().askAt);
  await Promise.all([server.sweep(), server.sweep()]);

  const winner = `We have a winner: ${(await stored.deck()).cards[2].name}`;
  expect(heardBy(maya)).toEqual(['Jonas is on the way.']);
  expect(heardBy(jonas)).toEqual([
    winner,
    expect.stringContaining('how busy it was'),
  ]);
  expect(heardBy(priya)).toEqual([winner, 'Jonas is on the way.']);
  expect(readAppLink(sentTo(jonas)[1].link)).toEqual({
    name: 'AfterDinner',
    params: { visitId: visit.id },
  });
});

test('a plan reaches the group, and a bill only those who owe', async () => {
  await server.db
    .users()
    .doc(maya.uid)
    .update({ premiumUntil: server.now() + DAY });
  await server.db.transaction(async tx =>
    postNews(server, tx, group.id, maya.uid, { type: 'plan', eventId: 'e' }),
  );
  const bill = await splitAmong(group, maya, {
    userIds: [maya.uid, jonas.uid],
  });
  await announce();

  const plan = { name: 'Plan', params: { groupId: group.id, eventId: 'e' } };
  const screensOf = person =>
    sentTo(person).map(({ link }) => readAppLink(link));
  expect(screensOf(jonas)).toEqual([plan, { name: 'Bill', params: bill }]);
  expect(screensOf(priya)).toEqual([plan]);
});

test('a switch silences its topic, and a mute its whole group', async () => {
  await choose(jonas, { topicsOff: ['chat'], mutedGroupIds: ['another'] });
  await choose(priya, { mutedGroupIds: [group.id] });
  await startVote();
  await say(maya, 'Hungry?');
  expect(heardBy(jonas)).toEqual(['Maya started a vote.']);
  expect(heardBy(priya)).toEqual([]);
});

test('a block silences somebody’s messages and nudges, but not their votes', async () => {
  await blockPerson(await jonas.backend(), jonas.uid, {
    id: maya.uid,
    name: 'Maya',
  });
  const { key } = await startVote();
  await say(maya, 'Hungry?');
  await maya.call('nudge', key);
  expect(heardBy(jonas)).toEqual(['Maya started a vote.']);
  expect(heardBy(priya)).toContain('Maya: Hungry?');
});

test('the longest message fits in a push', async () => {
  await say(maya, '🍕'.repeat(1000));
  expect(heardBy(jonas)).toEqual([`Maya: ${'🍕'.repeat(200)}…`]);
});

test('a dead token is dropped, and its owner’s other phone goes on hearing', async () => {
  await giveToken(jonas, 'dead-1', 'tablet');
  await say(maya, 'One');
  await say(maya, 'Two');
  expect(heardBy(jonas)).toEqual(['Maya: One', 'Maya: One', 'Maya: Two']);
  expect(
    (await server.db.deviceTokens(jonas.uid).get()).docs.map(({ id }) => id),
  ).toEqual(['phone']);
});

test('a phone hears nothing once it has signed out, or been signed out', async () => {
  await jonas.call('forgetDevice', { deviceId: 'phone' });
  await server.db
    .users()
    .doc(priya.uid)
    .update({ validAfter: (Date.now() + HOUR) / 1000 });
  await say(maya, 'Hungry?');
  expect([jonas, priya].flatMap(heardBy)).toEqual([]);
  expect((await server.db.deviceTokens(priya.uid).get()).size).toBe(0);
});

test('a token that moves to a second account stops serving the first', async () => {
  await giveToken(jonas, 'moved');
  await giveToken(priya, 'moved');
  await say(maya, 'Hungry?');
  expect([jonas, priya].map(heardBy)).toEqual([[], ['Maya: Hungry?']]);
});

test('nor does it return to the first when the second signs out', async () => {
  await giveToken(jonas, 'lent');
  await giveToken(priya, 'lent');
  await priya.call('forgetDevice', { deviceId: 'phone' });
  await say(maya, 'Hungry?');
  expect([jonas, priya].flatMap(heardBy)).toEqual([]);
});

test('with no sender, the trigger and the sweep cost nothing', async () => {
  const [after] = await (await startVote()).stored.news('voteStarted');
  const silent = { ...server, sendPush: undefined };
  const usage = await meterFirestore(() =>
    Promise.all([
      ...notifications.triggers.map(({ run }) => run(silent, { after })),
      ...notifications.chores.map(chore => chore(silent)),
    ]),
  );
  expect(usage).toEqual({ reads: 0, writes: 0 });
});

test('dropping a token that was stored again, or has gone, is no error and changes nothing', async () => {
  const [stored] = (await server.db.deviceTokens(maya.uid).get()).docs;
  await stored.ref.update({ token: 'renewed' });
  await deleteIfUnchanged(stored);
  expect((await stored.ref.get()).exists).toBe(true);
  await stored.ref.delete();
  await expect(deleteIfUnchanged(stored)).resolves.toBeUndefined();
});
