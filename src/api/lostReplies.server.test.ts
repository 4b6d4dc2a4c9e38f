import { deleteApp } from 'firebase/app';
import { eventually, freshId, startTestServer } from '../../dev/testing';
import { patchyNetwork } from '../../dev/testing/patchyNetwork';
import { postPoll } from '../../dev/testing/polls';
import { grantPremium } from '../../dev/testing/premium';
import { DAY, reviewIdOf } from '../../domain';
import { saveName } from './accounts';
import { sendMessage } from './chat';
import { reconnect } from './network';
import { createPlan } from './plans';
import { sendAnswer } from './polls';
import { saveReview } from './reviews';
import { blockPerson } from './safety';

let server, network, backend, maya, jonas, group;
beforeAll(async () => {
  server = await startTestServer();
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([jonas, maya]);
  await grantPremium(server, jonas);
  network = await patchyNetwork(server.address);
  backend = await network.signIn(maya.uid);
});
afterAll(async () => {
  await deleteApp(backend.auth.app);
  network.close();
  await server.close();
});

/** The write is stored, its reply is lost, and the SDK sends it again on its next connection. */
async function withReplyLost(send, ref, { meanwhile, cue = ref.id } = {}) {
  // The SDK sends nothing on a stream until it has heard back on it.
  await saveName(backend, maya.uid, 'Maya');
  network.firestore.deafenAt(cue);
  const sending = send();
  await eventually(async () => expect((await ref.get()).exists).toBe(true));
  await meanwhile?.();
  network.firestore.cut();
  reconnect(backend);
  return sending;
}

const planAt = startsAt => ({
  id: freshId(),
  groupId: group.id,
  authorId: maya.uid,
  title: 'Supper club',
  startsAt,
  timeZone: 'UTC',
  repeat: 'none',
  placeId: null,
});

test('a plan whose reply was lost is saved, though the server has announced it since', async () => {
  const plan = planAt(Date.now() + DAY);
  const saving = withReplyLost(
    () => createPlan(backend, plan),
    server.db.events(group.id).doc(plan.id),
    {
      meanwhile: () =>
        server.fire('tendWrittenPlan', { groupId: group.id, eventId: plan.id }),
    },
  );

  await expect(saving).resolves.toBeUndefined();
});

test('a plan that the rules refuse is not called saved', async () => {
  await expect(
    createPlan(backend, planAt(Date.now() - DAY)),
  ).rejects.toMatchObject({ reason: 'notAllowed' });
});

test('a poll answer whose reply was lost is a success after the close, and a later change is not', async () => {
  const { key } = await postPoll(server, jonas, group);
  const answering = withReplyLost(
    () => sendAnswer(backend, key, maya.uid, 1),
    server.db.answers(key).doc(maya.uid),
    { meanwhile: () => jonas.call('closePoll', key) },
  );

  await expect(answering).resolves.toBeUndefined();
  await expect(sendAnswer(backend, key, maya.uid, 2)).rejects.toMatchObject({
    reason: 'pollClosed',
  });
});

test('a message whose reply was lost is sent', async () => {
  const message = { groupId: group.id, messageId: freshId(), body: 'Hello' };
  const sending = withReplyLost(
    () => sendMessage(backend, maya.uid, message),
    server.db.messages(group.id).doc(message.messageId),
  );

  await expect(sending).resolves.toBeUndefined();
});

test('a first review whose reply was lost is saved', async () => {
  const key = { userId: maya.uid, placeId: 'tavern' };
  const saving = withReplyLost(
    () => saveReview(backend, key, { stars: 5, text: 'Lovely' }),
    server.db.reviews().doc(reviewIdOf(key)),
    { cue: 'Lovely' },
  );

  await expect(saving).resolves.toBeUndefined();
});

test('a block whose reply was lost is a success', async () => {
  const blocking = withReplyLost(
    () => blockPerson(backend, maya.uid, { id: jonas.uid, name: 'Jonas' }),
    server.db.blocks(maya.uid).doc(jonas.uid),
  );

  await expect(blocking).resolves.toBeUndefined();
});
