import { eventually, freshId, startTestServer } from '../../dev/testing';
import { phoneInChat } from '../../dev/testing/fixtures/phoneInChat';
import { deleteMessage, sendMessage } from '../api/chat';
import { groupForgotten } from '../store/events';
import { parcelRetried } from '../store/outbox/outboxSlice';
import { draftTyped } from './composer/chatDrafts';
import { chatRead } from './unread/readMarks';

let server, phone, maya, jonas, group;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([jonas, maya]);
  phone = await phoneInChat(server, maya.uid, group.id);
});
afterEach(() => phone.close());
afterAll(() => server.close());

const shown = () =>
  phone.posts().map(({ message, status }) => `${message.body}: ${status}`);
const expectShown = (...lines) =>
  eventually(() => expect(shown()).toEqual(lines));
const storedBodies = async () =>
  (await server.db.messages(group.id).orderBy('createdAt').get()).docs
    .map(doc => doc.data().body)
    .filter(Boolean);

test('messages written offline outlast a restart, then arrive once and in order', async () => {
  phone.controls.set('offline', true);
  ['one', 'two', 'two', 'three'].forEach(phone.say);
  await phone.restart();
  expect(shown()).toEqual([
    'one: pending',
    'two: pending',
    'two: pending',
    'three: pending',
  ]);

  const everShown = new Set();
  phone.store().subscribe(() =>
    everShown.add(
      phone
        .posts()
        .map(({ message }) => message.body)
        .join(),
    ),
  );
  phone.open();
  phone.controls.set('offline', false);
  await expectShown('one: sent', 'two: sent', 'two: sent', 'three: sent');
  expect(await storedBodies()).toEqual(['one', 'two', 'two', 'three']);
  // None ever vanished, doubled or changed places on its way.
  expect([...everShown]).toEqual(['one,two,two,three']);
});

test('a message sent again after a lost reply is a success, and is stored once', async () => {
  const message = { groupId: group.id, messageId: freshId(), body: 'Hello' };
  await sendMessage(await maya.backend(), maya.uid, message);
  await sendMessage(await maya.backend(), maya.uid, message);
  expect(await storedBodies()).toEqual(['Hello']);
});

test('a refused message is kept as failed, and Retry sends it', async () => {
  await maya.call('leaveGroup', { groupId: group.id });
  phone.say('Still here?');
  await expectShown('Still here?: failed');
  expect(await storedBodies()).toEqual([]);

  const { inviteCode } = (await server.db.groups().doc(group.id).get()).data();
  await maya.call('joinGroup', { code: inviteCode });
  phone.store().dispatch(parcelRetried(phone.posts()[0].message.id));
  await expectShown('Still here?: sent');
  expect(await storedBodies()).toEqual(['Still here?']);
});

test('a refused message does not hold up the next', async () => {
  phone.say(' ');
  phone.say('Pizza?');
  await expectShown('Pizza?: sent', ' : failed');
});

test('a cold start offline shows recent chat, and what I sent after closing it', async () => {
  phone.open();
  await sendMessage(await jonas.backend(), jonas.uid, {
    groupId: group.id,
    messageId: freshId(),
    body: 'Seven?',
  });
  await expectShown('Seven?: sent');
  await phone.restart();
  phone.say('Seven.');
  await expectShown('Seven?: sent', 'Seven.: sent');

  phone.controls.set('offline', true);
  await phone.restart();
  phone.open();
  expect(shown()).toEqual(['Seven?: sent', 'Seven.: sent']);
});

test('a message that I delete on another phone goes from this one', async () => {
  phone.open();
  phone.say('Oops');
  await expectShown('Oops: sent');
  await deleteMessage(await maya.backend(), {
    groupId: group.id,
    messageId: phone.posts()[0].message.id,
  });
  await expectShown();
});

test('the phone keeps nothing of the chat of a group that it has lost', async () => {
  const groupId = group.id;
  const { dispatch, getState } = phone.store();
  phone.say('secret one');
  await expectShown('secret one: sent');
  phone.controls.set('offline', true);
  phone.say('secret two');
  dispatch(draftTyped({ groupId, text: 'secret three' }));
  dispatch(chatRead({ groupId, upTo: 1 }));

  dispatch(groupForgotten({ groupId }));
  expect(JSON.stringify(getState())).not.toContain('secret');
  expect(JSON.stringify(getState())).not.toContain(groupId);
});

test('news cannot be deleted, even by the person it tells of', async () => {
  const { docs } = await server.db.messages(group.id).get();
  const joined = docs.find(doc => doc.data().senderId === maya.uid);
  await expect(
    deleteMessage(await maya.backend(), {
      groupId: group.id,
      messageId: joined.id,
    }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});
