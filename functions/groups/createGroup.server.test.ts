import { range } from 'es-toolkit';
import { freshId, startTestServer } from '../../dev/testing';
import { DAY, filterSchema } from '../../domain';
import { recordsOf } from '../core/database';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const create = (person, request = {}) =>
  person.call('createGroup', {
    groupId: freshId(),
    type: 'custom',
    ...request,
  });

async function createSeveral(person, count) {
  for (const n of range(count)) {
    await create(person, { name: `Group ${n}` });
  }
}

const ownedBy = async ({ uid }) =>
  recordsOf(await server.db.groups().where('ownerId', '==', uid).get());

test('a new group has its maker as owner and an invite for seven days', async () => {
  const [maya] = await server.people('Maya');
  await create(maya, { name: '  Thursday Crew ' });

  const [group] = await ownedBy(maya);
  expect(group).toMatchObject({
    name: 'Thursday Crew',
    memberIds: [maya.uid],
    members: { [maya.uid]: { displayName: 'Maya', photoUrl: null } },
  });
  expect((group.inviteExpires - group.createdAt) / DAY).toBeCloseTo(7);
});

test.each([
  ['date', 'Date night', { fastFood: 'exclude', minRating: 4 }],
  ['family', 'Family', { fastFood: 'include', priceMax: 2 }],
])(
  'a %s group comes named, with fitting filters',
  async (type, name, lastFilters) => {
    const maya = await server.person();
    await create(maya, { type });

    const [group] = await ownedBy(maya);
    expect(group).toMatchObject({ name, lastFilters });
    expect(filterSchema.parse(group.lastFilters)).toEqual(group.lastFilters);
  },
);

test.each([
  ['  ', 'Give the group a name'],
  ['x'.repeat(41), 'Keep it to 40 characters'],
])('the name %j is refused with its cause', async (name, message) => {
  await expect(create(await server.person(), { name })).rejects.toThrow(
    message,
  );
});

test('four requests at once make three groups on a free account', async () => {
  const maya = await server.person();

  const outcomes = await Promise.allSettled(range(4).map(() => create(maya)));

  expect(outcomes.flatMap(outcome => outcome.reason ?? [])).toMatchObject([
    { reason: 'groupLimit' },
  ]);
  expect(await ownedBy(maya)).toHaveLength(3);
});

test('a repeated request makes no second group, even at the limit', async () => {
  const maya = await server.person();
  await createSeveral(maya, 2);
  const key = await create(maya);

  await expect(create(maya, key)).resolves.toEqual(key);
  expect(await ownedBy(maya)).toHaveLength(3);
});

test('Premium lifts the limit, and its end locks no group', async () => {
  const maya = await server.person();
  await server.db
    .users()
    .doc(maya.uid)
    .update({ premiumUntil: server.now() + DAY });
  await createSeveral(maya, 4);

  server.clock.advance(2 * DAY);

  await expect(create(maya)).rejects.toMatchObject({ reason: 'groupLimit' });
  const groups = await ownedBy(maya);
  expect(groups).toHaveLength(4);
  await expect(
    maya.call('renewInvite', { groupId: groups[3].id }),
  ).resolves.toBeUndefined();
});

test('joined groups do not count, and a deleted one frees its place', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([jonas, maya]);
  await createSeveral(maya, 2);
  await maya.call('deleteGroup', await create(maya));
  await create(maya);

  expect(await ownedBy(maya)).toHaveLength(3);
});

test('nobody can take the id of another group, living or just deleted', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const key = await create(maya);
  await expect(create(jonas, key)).rejects.toMatchObject({
    reason: 'notAllowed',
  });

  await maya.call('deleteGroup', key);
  await expect(create(jonas, key)).rejects.toMatchObject({
    reason: 'notAllowed',
  });
});
