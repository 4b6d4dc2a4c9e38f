import { startTestServer } from '../../dev/testing';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { collections, MINUTE } from '../../domain';
import { readRecord } from '../../src/api/records';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

let maya, jonas, priya, group, groupId;
beforeEach(async () => {
  [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  group = await server.group([maya, jonas, priya]);
  groupId = group.id;
});

const groupRef = () => server.db.groups().doc(groupId);
const stored = async () => (await groupRef().get()).data();

test('a removed member loses access at once, and the code they know stops working', async () => {
  await maya.call('removeMember', { groupId, memberId: jonas.uid });

  const { memberIds, members } = await stored();
  expect(memberIds).toEqual([maya.uid, priya.uid]);
  expect(members).not.toHaveProperty(jonas.uid);
  await expect(
    readRecord(await jonas.backend(), collections.groups(), groupId),
  ).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(
    jonas.call('joinGroup', { code: group.inviteCode }),
  ).rejects.toThrow('Invite not valid');
});

test('removing or leaving a second time changes nothing', async () => {
  async function removeAndLeave() {
    await maya.call('removeMember', { groupId, memberId: jonas.uid });
    await priya.call('leaveGroup', { groupId });
    return stored();
  }

  expect(await removeAndLeave()).toEqual(await removeAndLeave());
});

test.each(['renameGroup', 'renewInvite', 'removeMember', 'deleteGroup'])(
  '%s is the owner’s alone',
  async action => {
    const request = { groupId, memberId: priya.uid, name: 'Mine now' };
    const stranger = await server.person();

    await expect(jonas.call(action, request)).rejects.toMatchObject({
      reason: 'ownerOnly',
    });
    await Promise.allSettled([stranger.call(action, request)]);

    expect(await stored()).toEqual(group);
  },
);

test('an owner cannot go without naming another member to take over', async () => {
  const refusal = { reason: 'successorNeeded' };
  for (const successorId of [undefined, maya.uid, 'stranger']) {
    await expect(
      maya.call('leaveGroup', { groupId, successorId }),
    ).rejects.toMatchObject(refusal);
  }
  await expect(
    maya.call('removeMember', { groupId, memberId: maya.uid }),
  ).rejects.toMatchObject(refusal);
});

test('a successor needs room under the limit', async () => {
  for (const name of ['One', 'Two', 'Three']) {
    await server.group([jonas], { name });
  }
  await expect(
    maya.call('leaveGroup', { groupId, successorId: jonas.uid }),
  ).rejects.toMatchObject({ reason: 'successorAtLimit' });

  await maya.call('leaveGroup', { groupId, successorId: priya.uid });
  expect(await stored()).toMatchObject({
    ownerId: priya.uid,
    memberIds: [jonas.uid, priya.uid],
  });
});

test('a member who leaves changes neither the owner nor the code', async () => {
  await jonas.call('leaveGroup', { groupId, successorId: priya.uid });

  expect(await stored()).toMatchObject({
    ownerId: maya.uid,
    inviteCode: group.inviteCode,
  });
});

test('a late joiner may vote, a leaver’s ballot goes, and the vote closes once nobody is awaited', async () => {
  const vote = await openVoteIn(server, groupId, maya);
  const sam = await server.person();
  await sam.call('joinGroup', { code: group.inviteCode });
  for (const voter of [maya, jonas, sam]) {
    await vote.cast(voter, vote.yesTo(0));
  }

  await jonas.call('leaveGroup', { groupId });
  expect(await vote.stored.vote()).toMatchObject({ status: 'open' });

  await maya.call('removeMember', { groupId, memberId: priya.uid });
  expect(await vote.stored.vote()).toMatchObject({
    status: 'closed',
    result: { ballotCount: 2 },
  });
});

test('deleting a group takes everything below it, and is safe to repeat', async () => {
  const vote = await openVoteIn(server, groupId, maya);
  await vote.cast(jonas, vote.yesTo(0));
  await maya.call('closeVote', vote.key);

  await maya.call('deleteGroup', { groupId });
  await maya.call('deleteGroup', { groupId });

  expect(await stored()).toBeUndefined();
  expect(await groupRef().listCollections()).toEqual([]);
});

test('the last member to leave takes the group with them', async () => {
  for (const person of [jonas, priya, maya]) {
    await person.call('leaveGroup', { groupId });
  }

  expect(await stored()).toBeUndefined();
  expect(await groupRef().listCollections()).toEqual([]);
});

test('the sweep finishes a deletion that crashed', async () => {
  jest
    .spyOn(server.db.firestore, 'recursiveDelete')
    .mockRejectedValueOnce(new Error('Crashed'));
  await expect(maya.call('deleteGroup', { groupId })).rejects.toThrow(
    'Crashed',
  );
  expect(await groupRef().listCollections()).not.toEqual([]);

  server.clock.advance(3 * MINUTE);
  await server.sweep();

  expect(await groupRef().listCollections()).toEqual([]);
  expect((await server.db.deletedGroups().get()).size).toBe(0);
});

test('a changed name or photo reaches the person’s groups, even when changes arrive out of order', async () => {
  const first = { displayName: 'Jonas', photoUrl: null };
  const second = { displayName: 'Jo', photoUrl: null };
  const third = {
    displayName: 'Jonas B',
    photoUrl: 'https://photos.example/j',
  };
  await server.db.users().doc(jonas.uid).update(third);

  await server.fire('copyFaceToGroups', { uid: jonas.uid }, second, third);
  await server.fire('copyFaceToGroups', { uid: jonas.uid }, first, second);

  expect((await stored()).members).toEqual({
    ...group.members,
    [jonas.uid]: { ...group.members[jonas.uid], ...third },
  });
});
