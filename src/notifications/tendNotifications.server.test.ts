import { range } from 'es-toolkit';
import { eventually, startTestServer } from '../../dev/testing';
import { listeningPhone } from '../../dev/testing/fixtures/listeningPhone';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import {
  announceChat,
  giveToken,
  recordingSender,
} from '../../dev/testing/fixtures/pushes';
import { hearEverything, lastCallId, MINUTE } from '../../domain';
import { saveNotificationSettings } from '../api/notifications';
import { removeVisit } from '../api/visits';
import { eventsIn } from './overhear';
import { reminderSet } from './state';

const { sendPush, sentTo } = recordingSender();
let server, maya, jonas, group, phone, show, schedule, isLooking;

beforeAll(async () => {
  server = await startTestServer({ services: { sendPush } });
});
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([maya, jonas]);
  isLooking = false;
  phone = await listeningPhone(jonas, () => isLooking);
  show = jest.spyOn(phone.tray, 'show');
  schedule = jest.spyOn(phone.tray, 'schedule');
});
afterEach(() => phone.close());
afterAll(() => server.close());

const shown = () => show.mock.calls.map(([{ body }]) => body.split(/\n|:/)[0]);
const expectShown = (...openings) =>
  eventually(() => expect(shown()).toEqual(openings));
const expectScheduled = (...ids) =>
  eventually(() => expect(phone.tray.scheduledIds()).toEqual(ids));
const expectHandled = count =>
  eventually(() =>
    expect(phone.store.getState().notifications.shownIds).toHaveLength(count),
  );

test('with no vendor the phone says what the server would, and the same news by push is not shown again', async () => {
  await giveToken(jonas);
  const { key } = await openVoteIn(server, group.id, maya);
  await announceChat(server, group.id);
  await expectHandled(1);
  await maya.call('nudge', key);
  await expectHandled(2);
  await maya.call('closeVote', key);
  await expectHandled(3);
  await maya.call('announceOnMyWay', {
    groupId: group.id,
    dinnerId: key.voteId,
  });
  await announceChat(server, group.id);
  await expectShown(
    'Maya started a vote.',
    'Maya is waiting for your vote.',
    'We have a winner',
    'Maya is on the way.',
  );

  const refresh = jest.spyOn(phone.surfaces, 'refresh');
  sentTo(jonas).forEach(phone.receive);
  expect(sentTo(jonas)).toMatchObject(show.mock.calls.flat());
  expect(refresh).toHaveBeenCalledTimes(4);
});

test('nobody hears of their own doing, of the screen in front of them, or of another account’s news', async () => {
  const { key } = await openVoteIn(server, group.id, jonas);
  await expectHandled(1);
  await jonas.call('closeVote', key);
  await expectHandled(2);
  phone.receive({ id: 'x', userId: maya.uid, title: '', body: '', link: '' });
  isLooking = true;
  await openVoteIn(server, group.id, maya);
  await expectHandled(3);
  expect(shown()).toEqual([]);
});

test('the last call is scheduled, and cancelled by a mute or by a ballot from anywhere', async () => {
  const { key, stored, cast, yesTo } = await openVoteIn(server, group.id, maya);
  const mute = async mutedGroupIds =>
    saveNotificationSettings(await jonas.backend(), jonas.uid, {
      ...hearEverything,
      mutedGroupIds,
    });
  await expectScheduled(lastCallId(key.voteId));
  expect(schedule.mock.lastCall[1]).toBe(
    (await stored.vote()).deadline -
      10 * MINUTE -
      phone.store.getState().device.clockOffset,
  );

  await mute([group.id]);
  await expectScheduled();
  await mute([]);
  await expectScheduled(lastCallId(key.voteId));
  await cast(jonas, yesTo(0));
  await expectScheduled();
  await eventually(() => expect(phone.tray.read()).toEqual([]));
});

test('a reminder that the phone has shown is not shown again by its push', async () => {
  const { key } = await openVoteIn(server, group.id, jonas);
  await expectScheduled(lastCallId(key.voteId));
  const [note] = schedule.mock.lastCall;
  phone.store.dispatch(reminderSet({ id: note.id, at: Date.now() }));
  phone.receive({ ...note, userId: jonas.uid });
  expect(shown()).toEqual([]);
});

test('a push that comes before its reminder takes the reminder’s place', async () => {
  const { key } = await openVoteIn(server, group.id, jonas);
  await expectScheduled(lastCallId(key.voteId));
  phone.receive({ ...schedule.mock.lastCall[0], userId: jonas.uid });
  await maya.call('nudge', key);
  await expectShown(
    '10 minutes left to vote.',
    'Maya is waiting for your vote.',
  );
  await expectScheduled();
});

test('the after-dinner question is scheduled for as long as it waits', async () => {
  const { key, stored } = await openVoteIn(server, group.id, maya);
  const dinnerKey = { groupId: group.id, dinnerId: key.voteId };
  await maya.call('closeVote', key);
  await jonas.call('announceOnMyWay', dinnerKey);
  await server.fire(
    'followDinner',
    dinnerKey,
    undefined,
    await stored.dinner(),
  );
  const [visit] = (await server.db.visits(jonas.uid).get()).docs;
  await expectScheduled(`afterDinner/${visit.id}`);

  await removeVisit(await jonas.backend(), visit.data());
  await expectScheduled();
});

test('however many groups there are, only the ten liveliest cost a listener', () => {
  const read = jest.fn();
  eventsIn({
    userId: jonas.uid,
    state: phone.store.getState(),
    groups: range(50).map(age => ({
      ...group,
      id: `g${age}`,
      updatedAt: -age,
    })),
    read,
  });
  expect(
    read.mock.calls
      .flatMap(([{ path }]) => path.match(/^groups\/(\w+)/)?.[1] ?? [])
      .sort(),
  ).toEqual(range(10).map(age => `g${age}`));
});
