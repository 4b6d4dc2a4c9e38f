import { signInAs } from '../../dev/emulatedBackend';
import { createDevice, createSurfaces } from '../../dev/standIns/surfaces';
import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { openVote } from '../../dev/testing/fixtures/openVote';
import { giveToken } from '../../dev/testing/fixtures/pushes';
import { SECOND } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import { dinnerFeed } from '../api/dinners';
import { keyOf } from '../api/feeds';
import { fetchGlance } from '../api/glance';
import { myGroupsFeed } from '../api/groups';
import { myOpenVotesFeed } from '../api/votes';
import { signOut } from '../auth/signInThunks';
import { accountReadied } from '../auth/state';
import { openSession } from '../store/openSession';
import { registerIfDue } from './registration';
import { tendSurfaces } from './tendSurfaces';

let server;
let quit;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => quit());
afterAll(() => server.close());

async function launch(services, userId) {
  await quit?.();
  const session = await openSession(services, userId);
  const stop = tendSurfaces(session.store, services);
  quit = () => {
    stop();
    return session.close();
  };
  return session.store;
}

async function registeredPhone() {
  const maya = await server.person({ name: 'Maya' });
  const { services: basics, controls } = headlessPhone(await maya.backend());
  const surfaces = createSurfaces(basics.storage);
  const services = {
    ...basics,
    links: { ...basics.links, origin: server.origin },
    surfaces,
    device: createDevice(basics.storage),
  };
  const store = await launch(services, maya.uid);
  store.dispatch(accountReadied());
  await eventually(() =>
    expect(store.getState().registration.signIn).not.toBeNull(),
  );
  const devices = async () =>
    recordsOf(await server.db.devices(maya.uid).get());
  return {
    maya,
    services,
    controls,
    surfaces,
    store,
    devices,
    pass: await surfaces.readPass(),
  };
}

test('a phone registers once, however often it starts', async () => {
  const { maya, services, surfaces, devices, pass } = await registeredPhone();
  const before = await devices();
  await (await launch(services, maya.uid)).dispatch(registerIfDue());
  expect(before).toMatchObject([{ model: 'Pixel 9' }]);
  expect(await devices()).toEqual(before);
  expect(await surfaces.readPass()).toEqual(pass);
});

test('a phone whose sign-in is renewed registers again, as the same device', async () => {
  const { maya, services, surfaces, devices, pass } = await registeredPhone();
  const [{ id, signedInAt }] = await devices();
  await eventually(() =>
    expect(Date.now()).toBeGreaterThan(signedInAt + SECOND),
  );
  await server.db
    .users()
    .doc(maya.uid)
    .update({ validAfter: signedInAt / SECOND + 1 });
  await signInAs(services.backend, maya.uid);

  await eventually(async () =>
    expect((await fetchGlance(await surfaces.readPass())).state).toBe('noVote'),
  );
  expect((await fetchGlance(pass)).state).toBe('signedOut');
  expect(await devices()).toMatchObject([{ id }]);
});

test.each([
  ['online, the server forgets the phone', false, 0],
  ['offline, it does not wait for the server', true, 1],
])('signing out clears the surfaces; %s', async (_how, isOffline, left) => {
  const { services, controls, surfaces, store, devices } =
    await registeredPhone();
  const shown = [];
  surfaces.watch(glance => shown.push(glance.state));
  controls.set('offline', isOffline);
  await store.dispatch(signOut());
  await launch(services, null);

  await eventually(() => expect(shown.at(-1)).toBe('signedOut'));
  expect(await surfaces.readPass()).toBeNull();
  expect(await devices()).toHaveLength(left);
});

test('the tokens of an offline sign-out die once the phone is online, also after a restart', async () => {
  const { maya, services, controls, store, devices, pass } =
    await registeredPhone();
  const [{ id }] = await devices();
  await giveToken(maya, undefined, id);
  controls.set('offline', true);
  await store.dispatch(signOut());
  await launch(services, null);
  const restarted = await launch(services, null);
  const kept = () => restarted.getState().tokenHashes;
  expect(JSON.stringify(kept())).not.toContain(maya.uid);
  expect((await fetchGlance(pass)).state).toBe('noVote');

  controls.set('offline', false);
  await eventually(() => expect(kept().toHandBack).toEqual([]));
  expect((await fetchGlance(pass)).state).toBe('signedOut');
  expect(await devices()).toEqual([]);
  expect((await server.db.deviceTokens(maya.uid).get()).size).toBe(0);
});

test('surfaces follow a vote’s start, last ten minutes, winner and "On my way"', async () => {
  const { maya, surfaces, store } = await registeredPhone();
  const listenTo = feed =>
    store.dispatch((_dispatch, _state, { feeds }) => feeds.watch(keyOf(feed)));
  let shown;
  const expectShown = words =>
    eventually(() => expect(shown).toMatchObject(words));
  surfaces.watch(glance => (shown = glance));
  listenTo(myOpenVotesFeed(maya.uid));
  listenTo(myGroupsFeed(maya.uid));
  await expectShown({ state: 'noVote' });

  const jonas = await server.person({ name: 'Jonas' });
  const { key } = await openVote(server, [jonas, maya]);
  await expectShown({ state: 'voting' });

  const deadline = server.now() + 603 * SECOND;
  await server.db.votes(key.groupId).doc(key.voteId).update({ deadline });
  await expectShown({ refreshAt: deadline });

  await jonas.call('closeVote', key);
  await expectShown({ state: 'winner' });

  const dinner = { groupId: key.groupId, dinnerId: key.voteId };
  listenTo(dinnerFeed(dinner));
  await jonas.call('announceOnMyWay', dinner);
  await expectShown({ progress: 'On the way: Jonas' });
});
