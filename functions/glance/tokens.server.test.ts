import { startTestServer } from '../../dev/testing';
import { openVote } from '../../dev/testing/fixtures/openVote';
import { passFor } from '../../dev/testing/fixtures/passFor';
import { giveToken } from '../../dev/testing/fixtures/pushes';
import {
  DAY,
  GLANCE_TOKEN_LIFETIME,
  refusals,
  restingGlances,
  SECOND,
} from '../../domain';
import { fetchGlance, sendAnswer } from '../../src/api/glance';
import { spendAllowance } from '../core/rateLimit';
import { GLANCES } from './endpoint';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const stateOf = async pass => (await fetchGlance(pass)).state;
const phoneOf = async ({ uid }) =>
  (await server.db.devices(uid).doc('phone').get()).data();

async function signOutEverywhere({ uid }) {
  const validAfter = Math.ceil(server.now() / SECOND) + 1;
  await server.db.users().doc(uid).update({ validAfter });
  return validAfter;
}

test('the server keeps the phone’s description, and of its token only a hash', async () => {
  const maya = await server.person();
  const { token } = await passFor(server, maya);
  const phone = await phoneOf(maya);
  expect(phone).toMatchObject({ model: 'iPhone 16', platform: 'ios' });
  expect(JSON.stringify(phone)).not.toContain(token.split('.').at(-1));
});

test('a phone that registers again is seen anew and keeps its token', async () => {
  const maya = await server.person();
  const pass = await passFor(server, maya);
  const first = await phoneOf(maya);
  server.clock.advance(DAY);
  expect(await passFor(server, maya, { glanceToken: pass.token })).toEqual(
    pass,
  );
  const second = await phoneOf(maya);
  expect(second.signedInAt).toBe(first.signedInAt);
  expect(second.lastSeenAt).toBeGreaterThanOrEqual(first.lastSeenAt + DAY);
});

test.each(
  Object.entries({
    'signing out': maya => maya.call('forgetDevice', { deviceId: 'phone' }),
    'signing out other devices': signOutEverywhere,
    'deleting the account': ({ uid }) => server.db.users().doc(uid).delete(),
    'a newer one is issued': maya => passFor(server, maya),
    'months unseen': ({ uid }) =>
      server.db
        .devices(uid)
        .doc('phone')
        .update({ lastSeenAt: server.now() - GLANCE_TOKEN_LIFETIME }),
  }),
)('a token is dead after %s', async (_what, revoke) => {
  const maya = await server.person();
  const { key, placeIds, stored } = await openVote(server, [maya], {
    mode: 'rank',
  });
  const pass = await passFor(server, maya);
  expect(await stateOf(pass)).toBe('voting');

  await revoke(maya);
  expect(await fetchGlance(pass)).toEqual(restingGlances.signedOut);
  expect(await sendAnswer(pass, { ...key, ranking: placeIds })).toEqual(
    restingGlances.signedOut,
  );
  expect(await stored.ballots()).toEqual([]);
});

test('a renewed sign-in gets a new token, and the revoked one stays dead', async () => {
  const maya = await server.person();
  const old = await passFor(server, maya);
  const token = { uid: maya.uid, auth_time: await signOutEverywhere(maya) };
  const renewed = await passFor(
    server,
    { call: server.caller({ token }) },
    { glanceToken: old.token },
  );
  expect(await stateOf(renewed)).toBe('noVote');
  expect(await stateOf(old)).toBe('signedOut');
});

test('a token handed back late takes nothing from the next sign-in', async () => {
  const maya = await server.person();
  const earlier = server.caller({ token: { uid: maya.uid, auth_time: 1 } });
  await passFor(server, { call: earlier });
  const { glanceTokenHash } = await phoneOf(maya);
  const handBack = () => server.caller()('handBackToken', { glanceTokenHash });

  await giveToken(maya);
  await handBack();
  expect(await phoneOf(maya)).toBeUndefined();

  const renewed = await passFor(server, maya);
  await handBack();
  expect(await stateOf(renewed)).toBe('noVote');
  expect((await server.db.deviceTokens(maya.uid).get()).size).toBe(1);
});

test('a token works for no other person or phone, and a made-up one for nobody', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const pass = await passFor(server, maya);
  await passFor(server, maya, { deviceId: 'tablet' });
  await passFor(server, jonas, { glanceToken: `${jonas.uid}.phone.chosen` });
  for (const token of [
    pass.token.replace(maya.uid, jonas.uid),
    pass.token.replace('.phone.', '.tablet.'),
    `${jonas.uid}.phone.chosen`,
    'a/b.c.d',
    '',
  ]) {
    expect(await stateOf({ ...pass, token })).toBe('signedOut');
  }
});

test('past the limit a person is refused, and no reply may be cached', async () => {
  const maya = await server.person();
  const { endpoint, token } = await passFor(server, maya);
  server.clock.set(Math.ceil(server.now() / GLANCES.per) * GLANCES.per);
  await spendAllowance(server, `glance/${maya.uid}`, GLANCES, GLANCES.max - 1);
  const ask = () =>
    fetch(endpoint, { headers: { Authorization: `Bearer ${token}` } });

  const last = await ask();
  expect([last.status, last.headers.get('cache-control')]).toEqual([
    200,
    'no-store',
  ]);
  const over = await ask();
  expect([over.status, (await over.json()).notice]).toEqual([
    429,
    refusals.tooOften,
  ]);
});
