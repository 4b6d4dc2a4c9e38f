import { freshEmail, freshId, startTestServer } from '../../dev/testing';
import { passFor } from '../../dev/testing/fixtures/passFor';
import { HOUR, providers, readSignInToken, SECOND } from '../../domain';
import { callServer } from '../../src/api/callServer';
import { signInWithToken } from '../../src/api/signIn';
import { holderOf } from '../glance/tokens';

let server, maya;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  maya = await server.person({ name: 'Maya' });
  for (const provider of providers) {
    await server.auth.updateUser(maya.uid, {
      providerToLink: { providerId: `${provider}.com`, uid: freshId() },
    });
  }
  await account().update({ authMethods: providers });
});
afterAll(() => server.close());

const account = () => server.db.users().doc(maya.uid);
const methods = async () => (await account().get()).data().authMethods;

async function confirm(email) {
  await maya.call('sendSignInLink', { email });
  const token = readSignInToken(server.mail.at(-1).text.match(/http\S+/)[0]);
  return maya.call('confirmEmail', { token, email });
}

test('of two removals at once, one is refused and a way in remains', async () => {
  const outcomes = await Promise.allSettled(
    providers.map(provider => maya.call('removeSignInMethod', { provider })),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { reason: 'lastMethod' } },
  ]);
  const [left] = await methods();
  expect((await server.auth.getUser(maya.uid)).providerData).toMatchObject([
    { providerId: `${left}.com` },
  ]);
});

test('a confirmed address becomes a way in, which no other can replace', async () => {
  const email = freshEmail();
  await confirm(email);
  expect(await methods()).toContain('email');
  await expect(confirm(freshEmail())).rejects.toMatchObject({
    reason: 'notThisAccount',
  });
  expect((await server.auth.getUserByEmail(email)).uid).toBe(maya.uid);
});

test('another account’s address is refused, and nothing changes', async () => {
  const jonas = await server.person();
  await expect(confirm(jonas.email)).rejects.toMatchObject({
    reason: 'identityTaken',
  });
  expect(await methods()).toEqual(providers);
});

test('signing out other devices ends their calls, widgets and pushes, and is no fresh proof', async () => {
  const call = server.caller({
    token: { uid: maya.uid, auth_time: (Date.now() - HOUR) / SECOND },
  });
  const { token } = await passFor(server, maya, { deviceId: 'lost' });
  await server.db.deviceTokens(maya.uid).doc('lost').set({ token: 'push' });
  const { customToken } = await call('signOutOtherDevices', {
    deviceId: 'mine',
  });

  await expect(maya.call('checkSignIn', {})).rejects.toMatchObject({
    reason: 'signedOut',
  });
  expect(await holderOf(server, token)).toBeUndefined();
  expect((await server.db.deviceTokens(maya.uid).get()).size).toBe(0);

  const phone = server.backend();
  await signInWithToken(phone, customToken);
  await expect(
    callServer(phone, { action: 'deleteAccount', input: {} }),
  ).rejects.toMatchObject({ details: { reason: 'signInTooOld' } });
});
