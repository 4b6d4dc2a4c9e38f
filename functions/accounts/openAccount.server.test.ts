import { proofOf } from '../../dev/standIns/identity';
import { freshEmail, startTestServer } from '../../dev/testing';
import { saveIntroduction } from '../../src/api/accounts';
import { signInWithProof } from '../../src/api/signIn';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const photoUrl = 'https://photos.example/maya.jpg';
const tastes = { cuisines: [], diets: [], allergens: [], defaultPrice: 2 };

async function signIn(provider, account = {}) {
  const backend = server.backend();
  await signInWithProof(
    backend,
    provider,
    proofOf(provider, { name: 'Maya Chen', email: freshEmail(), ...account }),
  );
  const { uid } = backend.auth.currentUser;
  const call = server.caller({ token: { uid, auth_time: 100 } });
  return { backend, uid, call, account: server.db.users().doc(uid) };
}

const read = async account => (await account.get()).data();

test('a new account takes its name and photo from Google, and is free', async () => {
  const { call, account } = await signIn('google', { photoUrl });
  expect(await call('openAccount', {})).toEqual({
    displayName: 'Maya Chen',
    photoUrl,
    isOnboarded: false,
  });
  expect(await read(account)).toMatchObject({
    authMethods: ['google'],
    premiumUntil: null,
  });
});

test('the name that Apple told the phone reaches the account', async () => {
  const { call, account } = await signIn('apple');
  await call('openAccount', { displayName: ' Maya  Chen ' });
  expect(await read(account)).toMatchObject({
    displayName: 'Maya Chen',
    photoUrl: null,
    authMethods: ['apple'],
  });
});

test('opening again keeps the chosen name, Premium and the cut-off', async () => {
  const { backend, uid, call, account } = await signIn('google');
  await call('openAccount', {});
  await saveIntroduction(backend, uid, { ...tastes, displayName: 'May' });
  await account.update({ premiumUntil: 5, validAfter: 50 });
  const before = await read(account);

  expect(await call('openAccount', { displayName: 'Other' })).toMatchObject({
    displayName: 'May',
    isOnboarded: true,
  });
  expect(await read(account)).toEqual(before);
});

test('sign-in methods follow the linked providers, and email is kept', async () => {
  const maya = await server.person();
  const { uid, call, account } = await signIn('apple', { email: maya.email });
  await call('openAccount', {});
  expect(uid).toBe(maya.uid);
  expect((await read(account)).authMethods).toEqual(['apple', 'email']);

  await server.auth.updateUser(uid, { providersToUnlink: ['apple.com'] });
  await call('openAccount', {});
  expect((await read(account)).authMethods).toEqual(['email']);
});

test.each([
  ['deleted', uid => server.auth.deleteUser(uid)],
  ['disabled', uid => server.auth.updateUser(uid, { disabled: true })],
])('the token of a %s login brings no account back', async (_state, end) => {
  const { uid, call, account } = await signIn('google');
  await call('openAccount', {});
  await end(uid);
  await expect(call('checkSignIn', {})).rejects.toMatchObject({
    reason: 'signedOut',
  });

  await account.delete();
  await expect(call('openAccount', {})).rejects.toMatchObject({
    reason: 'signedOut',
  });
  expect(await read(account)).toBeUndefined();
});

test('nobody signed out, or signed in before the cut-off, opens an account', async () => {
  const { call, account } = await signIn('google');
  await call('openAccount', {});
  await account.update({ validAfter: 101 });
  for (const refused of [call, server.caller()]) {
    await expect(refused('openAccount', {})).rejects.toMatchObject({
      reason: 'signedOut',
    });
  }
});
