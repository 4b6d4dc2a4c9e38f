import { startTestServer } from '../../dev/testing';
import { postPoll } from '../../dev/testing/polls';
import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import { HOUR } from '../../domain';
import { sendAnswer } from '../../src/api/polls';
import { recordsOf } from '../core/database';

let server, maya, jonas, priya, group, subscription;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  group = await server.group([maya, jonas, priya]);
  subscription = await grantPremium(server, jonas);
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const expectRefusal = (call, reason) =>
  expect(call).rejects.toMatchObject({ reason });

const answerOnPhone = async (voter, { key }, option) =>
  sendAnswer(await voter.backend(), key, voter.uid, option);

const pollMessages = async () =>
  recordsOf(await server.db.messages(group.id).get()).filter(
    ({ kind }) => kind === 'poll',
  );

test('a poll is posted to the chat once, however often it is sent', async () => {
  const poll = await postPoll(server, jonas, group);
  const stored = await poll.read();
  await jonas.call('createPoll', { ...stored, ...poll.key, minutes: 10 });

  expect(await poll.read()).toEqual(stored);
  expect(stored.deadline).toBe(stored.createdAt + HOUR);
  expect(await pollMessages()).toMatchObject([
    { senderId: jonas.uid, news: { pollId: poll.key.pollId } },
  ]);
});

test('changes made after a try that got through are not dropped in silence', async () => {
  const { key } = await postPoll(server, jonas, group);

  await expectRefusal(
    postPoll(server, jonas, group, { ...key, options: ['Soup', 'Salad'] }),
    'pollAlreadySent',
  );
  expect(await pollMessages()).toHaveLength(1);
});

test('a free member cannot post one, even with Group Premium elsewhere', async () => {
  await expectRefusal(postPoll(server, maya, group), 'premiumNeeded');
  await grantGroupPremium(server, maya, await server.group([maya]));
  await expectRefusal(postPoll(server, maya, group), 'premiumNeeded');

  expect((await server.db.polls(group.id).get()).size).toBe(0);
  expect(await pollMessages()).toEqual([]);
});

test('Premium opens no group to a stranger, and no poll to another member', async () => {
  const sam = await server.person();
  await Promise.all([sam, maya].map(buyer => grantPremium(server, buyer)));
  const poll = await postPoll(server, jonas, group);

  await expectRefusal(postPoll(server, sam, group), 'notMember');
  await expectRefusal(sam.call('closePoll', poll.key), 'notMember');
  await expectRefusal(postPoll(server, maya, group, poll.key), 'notAllowed');
});

test('when Group Premium ends, its polls go on and new ones are blocked', async () => {
  const groupPremium = await grantGroupPremium(server, maya, group);
  const poll = await postPoll(server, priya, group);
  await Promise.all([groupPremium.lapse(), subscription.lapse()]);

  await expectRefusal(postPoll(server, priya, group), 'premiumNeeded');
  await answerOnPhone(maya, poll, 1);
  await priya.call('closePoll', poll.key);
  expect(await poll.read()).toMatchObject({ status: 'closed', winner: 1 });
});

test('an answer can be changed until the close, and not after', async () => {
  const poll = await postPoll(server, jonas, group);
  await answerOnPhone(maya, poll, 2);
  await answerOnPhone(maya, poll, 0);
  await jonas.call('closePoll', poll.key);

  await expectRefusal(answerOnPhone(maya, poll, 1), 'pollClosed');
  expect(await poll.read()).toMatchObject({
    votes: { [maya.uid]: 0 },
    winner: 0,
  });
});

test('only its creator closes a poll early; at the deadline anyone does', async () => {
  const poll = await postPoll(server, jonas, group);
  const ifDue = { ...poll.key, onlyIfDue: true };
  await expectRefusal(maya.call('closePoll', poll.key), 'pollKeeperOnly');
  await jonas.call('closePoll', ifDue);
  expect((await poll.read()).status).toBe('open');

  server.clock.advance(HOUR);
  await Promise.all([maya, priya].map(who => who.call('closePoll', ifDue)));
  expect(await poll.read()).toMatchObject({ status: 'closed', winner: null });
});

test('the sweep closes the polls that are due, and no other', async () => {
  const due = await postPoll(server, jonas, group);
  const later = await postPoll(server, jonas, group, { minutes: 120 });
  await due.answer(2, maya);
  server.clock.advance(HOUR);
  await server.sweep();

  expect(await due.read()).toMatchObject({ status: 'closed', winner: 2 });
  expect((await later.read()).status).toBe('open');
});

test('the creator picks once, among the tied options, after the close', async () => {
  const poll = await postPoll(server, jonas, group);
  const pick = (who, option) =>
    who.call('breakPollTie', { ...poll.key, option });
  await poll.answer(0, maya);
  await poll.answer(1, priya);
  await expectRefusal(pick(jonas, 0), 'pollNotTied');
  await jonas.call('closePoll', poll.key);
  expect((await poll.read()).winner).toBeNull();

  await expectRefusal(pick(maya, 0), 'pollKeeperOnly');
  await expectRefusal(pick(jonas, 2), 'pollNotTied');
  await pick(jonas, 0);
  await pick(jonas, 0);
  await expectRefusal(pick(jonas, 1), 'pollDecided');
  await jonas.call('closePoll', poll.key);
  expect((await poll.read()).winner).toBe(0);
});

test('a creator who leaves takes their answer along, and the owner takes over', async () => {
  const poll = await postPoll(server, jonas, group);
  await poll.answer(0, jonas);
  await poll.answer(1, priya);
  await jonas.call('leaveGroup', { groupId: group.id });
  await maya.call('closePoll', poll.key);

  expect((await poll.read()).votes).toEqual({ [priya.uid]: 1 });
});
