import { startTestServer } from '../../dev/testing';
import { passFor } from '../../dev/testing/fixtures/passFor';
import { grantPremium } from '../../dev/testing/premium';
import { MINUTE, Refusal } from '../../domain';
import { spendAllowance } from '../../functions/core/rateLimit';
import { actions, pages } from '../../functions/features';
import { tableFor } from './table';

let server, people, shutOut;
beforeAll(async () => {
  server = await startTestServer();
  const [owner, member, exMember, stranger, revoked, deleted] =
    await server.people(...'ABCDEF');
  people = { owner, member, exMember, stranger };
  await server.group([owner, member, exMember, revoked, deleted], { id: 'g' });
  for (const person of Object.values(people)) {
    await grantPremium(server, person);
  }
  shutOut = [
    { call: server.caller(), token: '' },
    { ...revoked, ...(await passFor(server, revoked)) },
    { ...deleted, ...(await passFor(server, deleted)) },
  ];
  await exMember.call('leaveGroup', { groupId: 'g' });
  await revoked.call('signOutOtherDevices', { deviceId: 'another' });
  await deleted.call('deleteAccount', {});
});
afterAll(() => server.close());

const gateRefusals = ['signedOut', 'badRequest', 'notMember', 'ownerOnly'];

/** A refusal on the request's merits has still come through the gate. A crash fails the test. */
const outcomeOf = ({ call }, action, input) =>
  call(action, input).then(
    () => 'through',
    error => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return gateRefusals.includes(error.reason) ? error.reason : 'through';
    },
  );

const spoilt = sound => [
  null,
  'text',
  [],
  ...Object.keys(sound).flatMap(field =>
    [[[true]], 'x'.repeat(30_000), 1e300].map(value => ({
      ...sound,
      [field]: value,
    })),
  ),
];

const pageTable = {
  'get /s/:token': 200,
  'get /j/:code': 404,
  'get /v/:groupId/:voteId': 200,
  'get /.well-known/apple-app-site-association': 200,
  'get /.well-known/assetlinks.json': 200,
  'get /terms': 200,
  'get /privacy': 200,
  'get /delete-account': 200,
  'get /glance': 401,
  'post /glance': 401,
  'post /billing/notices': 400,
};

test('the tables cover every action and every page', () => {
  expect(Object.keys(tableFor('')).sort()).toEqual(
    actions.map(({ name }) => name).sort(),
  );
  expect(Object.keys(pageTable).sort()).toEqual(
    pages.map(({ method, path }) => `${method} ${path}`).sort(),
  );
});

describe.each(Object.entries(pageTable))('%s', (page, status) => {
  const [method, path] = page.split(' ');
  const junk = `<b>${'x'.repeat(3000)}`;
  const load = ({ token }) =>
    fetch(server.origin + path.replace(/:\w+/g, encodeURIComponent(junk)), {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body:
        method === 'post'
          ? JSON.stringify({ receipt: junk, voteId: 7, extra: true })
          : undefined,
    });

  test('answers the signed-out, the revoked and the deleted alike, and echoes no markup', async () => {
    for (const caller of shutOut) {
      const response = await load(caller);
      expect(response.status).toBe(status);
      expect(await response.text()).not.toContain('<b>x');
    }
  });

  test('takes junk from anyone signed in without failing or naming the group', async () => {
    for (const person of Object.values(people)) {
      const response = await load(await passFor(server, person));
      expect(response.status).toBeLessThan(500);
      expect(await response.text()).not.toContain('Thursday Crew');
    }
  });
});

describe.each(Object.entries(tableFor('')))('%s', (action, [gate]) => {
  const sound = () => tableFor(people.member.uid)[action][1];

  test('refuses malformed, mistyped and oversized input', async () => {
    for (const input of spoilt(sound())) {
      expect(await outcomeOf(people.owner, action, input)).toBe('badRequest');
    }
  });

  test(`is open to: ${gate}, whatever extra fields claim`, async () => {
    const { owner, member, exMember, stranger } = people;
    const input = { ...sound(), uid: owner.uid, ownerId: stranger.uid };
    // Deleting is safe to repeat, so an outsider gets no refusal. The member's, next, shows that the group survived.
    const forOutsiders = action === 'deleteGroup' ? 'through' : 'notMember';
    const cases = [
      ...shutOut.map(caller => [
        caller,
        gate === 'anyone' ? 'through' : 'signedOut',
      ]),
      ...(gate === 'member' || gate === 'owner'
        ? [
            [stranger, forOutsiders],
            [exMember, forOutsiders],
            [member, gate === 'owner' ? 'ownerOnly' : 'through'],
            [owner, 'through'],
          ]
        : [[await server.person(), 'through']]),
    ];
    const outcomes = [];
    for (const [caller] of cases) {
      outcomes.push(await outcomeOf(caller, action, input));
    }
    expect(outcomes).toEqual(cases.map(([, expected]) => expected));
  });
});

test('a new account buys a network address no more invite guesses', async () => {
  const { uid } = await server.person();
  const per = 15 * MINUTE;
  server.clock.set(Math.ceil(server.now() / per) * per);
  await spendAllowance(server, 'inviteGuess/cafe', { max: 100, per }, 100);
  const call = server.caller({ ip: 'cafe', token: { uid, auth_time: 1 } });
  await expect(call('joinGroup', { code: 'K7M4QX' })).rejects.toMatchObject({
    reason: 'tooOften',
  });
});
