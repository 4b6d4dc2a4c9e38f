import { eventually, headlessPhone, startTestServer } from '.';
import { collections, HOUR } from '../../domain';
import { callServer } from '../../src/api/callServer';
import { problemFrom } from '../../src/api/problems';
import { readRecord } from '../../src/api/records';
import { openSession } from '../../src/store/openSession';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

test('the rules apply to a person’s backend', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const backend = await maya.backend();

  await expect(
    readRecord(backend, collections.users(), maya.uid),
  ).resolves.toMatchObject({ displayName: 'Maya' });
  await expect(
    readRecord(backend, collections.users(), jonas.uid),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

test('the phone and the server see the same sign-in', async () => {
  const maya = await server.person();

  expect((await maya.backend()).auth.currentUser.email).toBe(maya.email);
});

test('a call from a person’s backend is made as them', async () => {
  const maya = await server.person();
  await callServer(await maya.backend(), {
    action: 'createGroup',
    input: { groupId: 'crew', name: 'Crew', type: 'custom' },
  });

  const group = await server.db.groups().doc('crew').get();
  expect(group.data().ownerId).toBe(maya.uid);
});

test('a refusal reaches the client SDK with its reason', async () => {
  const problem = await callServer(server.backend(), {
    action: 'nonsense',
    input: {},
  }).catch(problemFrom);

  expect(problem.reason).toBe('badRequest');
});

test('a headless phone follows the server’s clock', async () => {
  const maya = await server.person();
  server.clock.advance(2 * HOUR);
  const { services } = headlessPhone(await maya.backend());
  const session = await openSession(services, maya.uid);

  await eventually(() =>
    expect(session.store.getState().device.clockOffset).toBeGreaterThan(HOUR),
  );
  await session.close();
});
