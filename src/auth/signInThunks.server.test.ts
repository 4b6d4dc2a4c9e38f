import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { profileFeed } from '../api/accounts';
import { keyOf } from '../api/feeds';
import { watchFeed } from '../store/feeds/useFeed';
import { openSession } from '../store/openSession';
import { leaveIfShutOut, signInThrough } from './signInThunks';

let server, maya, backend, controls, session;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  maya = await server.person({ name: 'Maya' });
  backend = await maya.backend();
  const phone = headlessPhone(backend);
  controls = phone.controls;
  session = await openSession(phone.services, maya.uid);
});
afterEach(() => session.close());
afterAll(() => server.close());

const cutOffAt = validAfter =>
  server.db.users().doc(maya.uid).update({ validAfter });

test('a phone signs itself out only on the server’s word', async () => {
  const { dispatch } = session.store;
  await dispatch(leaveIfShutOut());
  await cutOffAt(Number.MAX_SAFE_INTEGER);
  controls.set('offline', true);
  await dispatch(leaveIfShutOut());
  expect(backend.auth.currentUser.uid).toBe(maya.uid);

  controls.set('offline', false);
  await dispatch(leaveIfShutOut());
  expect(backend.auth.currentUser).toBeNull();
});

test('a request that cuts off its own phone is waited out, and the listeners return with its token', async () => {
  const { dispatch, getState } = session.store;
  const key = keyOf(profileFeed(maya.uid));
  const hears = expected =>
    eventually(() => expect(getState().liveFeeds[key]).toMatchObject(expected));
  dispatch(watchFeed(key));
  await hears({ data: { displayName: 'Maya' } });

  let answer;
  const renewal = dispatch(
    signInThrough(
      () =>
        new Promise(resolve => {
          answer = resolve;
        }),
    ),
  );
  await cutOffAt(Number.MAX_SAFE_INTEGER);
  await hears({ problem: { reason: 'notAllowed' } });
  expect(getState().signIn.isAwaitingToken).toBe(true);

  await cutOffAt(0);
  answer({
    reply: { customToken: await server.auth.createCustomToken(maya.uid) },
  });
  await renewal;
  await hears({ data: { displayName: 'Maya' } });
  expect(getState().signIn.isAwaitingToken).toBe(false);
});
