import { readdirSync, readFileSync } from 'node:fs';
import { signInAs } from '../../dev/emulatedBackend';
import { inProject } from '../../dev/stack/folders';
import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import { DAY } from '../../domain';
import { keyOf } from '../api/feeds';
import { myGroupsFeed } from '../api/groups';
import { watchFeed } from '../store/feeds/useFeed';
import { openSession } from '../store/openSession';

let server, maya, jonas, group, groupId, services, session;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const groupRef = () => server.db.groups().doc(groupId);
const key = () => keyOf(myGroupsFeed(jonas.uid));
const heard = () => session.store.getState().liveFeeds[key()]?.data;

async function startPhone() {
  const backend = server.backend();
  await signInAs(backend, jonas.uid);
  services ??= headlessPhone(backend).services;
  session = await openSession({ ...services, backend }, jonas.uid);
  session.store.dispatch(watchFeed(key()));
  await eventually(() => expect(heard()).toBeDefined());
}

async function expectPhoneToAgree() {
  const { docs } = await server.db
    .groups()
    .where('memberIds', 'array-contains', jonas.uid)
    .get();
  const stored = docs.map(doc => ({
    ...doc.data(),
    updatedAt: expect.any(Number),
  }));
  await eventually(() => expect(heard()).toEqual(stored));
}

// Jonas's phone has a copy of two groups. Maya's has been quiet for a day.
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([maya, jonas]);
  groupId = group.id;
  await groupRef().update({ updatedAt: new Date(Date.now() - DAY) });
  await server.group([jonas]);
  services = undefined;
  await startPhone();
  await session.close();
});
afterEach(() => session.close());

test('a group that has not changed is not read again', async () => {
  await groupRef().update({ name: 'Changed with no stamp' });
  await startPhone();

  expect(heard().map(({ name }) => name)).toEqual([group.name, group.name]);
});

const remove = () =>
  maya.call('removeMember', { groupId, memberId: jonas.uid });

test.each(
  Object.entries({
    'a new group': () => server.group([maya, jonas]),
    'a new name': () => maya.call('renameGroup', { groupId, name: 'Club' }),
    'a new code': () => maya.call('renewInvite', { groupId }),
    'a winner': async () =>
      maya.call('closeVote', (await openVoteIn(server, groupId, maya)).key),
    'Group Premium': () => grantGroupPremium(server, maya, group),
    'a member’s Premium': () => grantPremium(server, maya),
    'a removal': remove,
    'a deletion': () => maya.call('deleteGroup', { groupId }),
  }),
)('a phone that was off catches up on %s', async (_what, change) => {
  await change();
  await startPhone();

  await expectPhoneToAgree();
});

test('a running phone drops a quiet group at a removal, and has it again after a new invite', async () => {
  await startPhone();
  await remove();
  await expectPhoneToAgree();
  expect(heard()).toHaveLength(1);

  const { inviteCode } = (await groupRef().get()).data();
  await jonas.call('joinGroup', { code: inviteCode });
  await expectPhoneToAgree();
});

test('no function changes a group without stamping it', () => {
  const writers = readdirSync(inProject('functions'), { recursive: true })
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .filter(file =>
      /(update|set)\(\s*(\w+\.)*groups\(\)|groups\(\)\s*\.doc\([\w.]+\)\s*\.(update|set)/.test(
        readFileSync(inProject('functions', file), 'utf8'),
      ),
    );

  expect(writers).toEqual(['groups/changeGroup.ts']);
});
