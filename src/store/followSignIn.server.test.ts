import { signInAs } from '../../dev/emulatedBackend';
import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { endSignIn } from '../api/signIn';
import { draftTyped } from '../chat/composer/chatDrafts';
import { queueMessage } from '../chat/composer/queueMessage';
import { followSignIn } from './followSignIn';
import { openSession } from './openSession';

let server, maya, services, controls, stored, session, stop;
beforeAll(async () => {
  server = await startTestServer();
  maya = await server.person({ name: 'Maya' });
});
beforeEach(() => {
  ({ services, controls, stored } = headlessPhone(server.backend()));
  controls.set('offline', true);
});
afterEach(() => {
  jest.useRealTimers();
  stop?.();
});
afterAll(() => server.close());

const opensFor = userId =>
  eventually(() => expect(session?.userId).toBe(userId));

async function start() {
  stop = followSignIn(services, opened => (session = opened));
  await signInAs(services.backend, maya.uid);
  await opensFor(maya.uid);
}

const tracesOf = ({ uid }) =>
  [...stored].filter(entry => entry.join().includes(uid));

test('signing out leaves nothing of the account on the phone', async () => {
  await start();
  session.store.dispatch(queueMessage('crew', 'Unsent'));
  await session.save();
  expect(tracesOf(maya)).not.toEqual([]);

  await endSignIn(services.backend);
  await opensFor(null);
  expect(tracesOf(maya)).toEqual([]);
});

test('the next account to sign in finds nothing of the last', async () => {
  const jonas = await server.person({ name: 'Jonas' });
  await start();
  session.store.dispatch(queueMessage('crew', 'Unsent'));

  await signInAs(services.backend, jonas.uid);
  await opensFor(jonas.uid);
  expect(session.store.getState().outbox.items).toEqual([]);
  expect(tracesOf(maya)).toEqual([]);
});

test('a change that arrives while a session closes is not stored after the wipe', async () => {
  const closing = await openSession(services, maya.uid);
  await eventually(() => expect(tracesOf(maya).join()).toContain('keptFeeds'));
  jest.useFakeTimers();

  const closed = closing.close();
  closing.store.dispatch(draftTyped({ groupId: 'crew', text: 'Private' }));
  await closed;
  await closing.wipe();
  await jest.advanceTimersByTimeAsync(1000);
  expect(tracesOf(maya)).toEqual([]);
});

test('a phone whose storage is full still signs in', async () => {
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    key === 'device/lastUserId'
      ? Promise.reject(new Error('Full'))
      : setItem(key, value);

  await start();
  expect(session.store.getState().session.userId).toBe(maya.uid);
});

test('an outbox that cannot be read at one start is still there at the next', async () => {
  async function unsentAfterRun(storage, action?) {
    const run = await openSession({ ...services, storage }, maya.uid);
    run.store.dispatch(action ?? { type: 'nothing' });
    await run.close();
    return run.store.getState().outbox.items;
  }
  const queued = await unsentAfterRun(
    services.storage,
    queueMessage('crew', 'Unsent'),
  );
  await unsentAfterRun({
    ...services.storage,
    getItem: () => Promise.reject(new Error('Busy')),
  });

  expect(queued).toHaveLength(1);
  expect(await unsentAfterRun(services.storage)).toEqual(queued);
});
