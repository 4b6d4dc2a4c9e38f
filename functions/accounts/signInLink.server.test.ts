import { logger } from 'firebase-functions';
import { freshEmail, freshId, startTestServer } from '../../dev/testing';
import { DAY, MINUTE, readSignInToken } from '../../domain';
import { signInWithToken } from '../../src/api/signIn';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
// Allowances are counted in fixed windows, so every test starts at the opening of one.
beforeEach(() => server.clock.set(Math.ceil(server.now() / DAY) * DAY));
afterAll(() => server.close());

const send = email => server.caller()('sendSignInLink', { email });
const redeem = ({ token, email }) =>
  server.caller()('redeemSignInLink', { token, email });
const notValid = { reason: 'linkNotValid' };
const tooOften = { reason: 'tooOften' };

async function mailedLink(email = freshEmail()) {
  await send(email);
  const mail = server.mail.at(-1);
  const [url] = mail.text.match(/http\S+/);
  return { email, mail, url, token: readSignInToken(url) };
}

async function accountOpenedBy(link) {
  const { customToken } = await redeem(link);
  const { user } = await signInWithToken(server.backend(), customToken);
  return (await server.db.users().doc(user.uid).get()).data();
}

describe('a sign-in link', () => {
  test('gives a new address an account whose method is email', async () => {
    expect(await accountOpenedBy(await mailedLink())).toMatchObject({
      displayName: '',
      authMethods: ['email'],
    });
  });

  test('opens the existing account, whatever the case and spaces', async () => {
    const maya = await server.person({ name: 'Maya' });
    const link = await mailedLink(` ${maya.email.toUpperCase()} `);
    expect(link.mail.to).toBe(maya.email);
    expect(await accountOpenedBy(link)).toMatchObject({
      id: maya.uid,
      displayName: 'Maya',
    });
  });

  test('works once, even when redeemed twice at the same moment', async () => {
    const link = await mailedLink();
    const tries = await Promise.allSettled([redeem(link), redeem(link)]);
    expect(tries.filter(({ value }) => value?.customToken)).toHaveLength(1);
    await expect(redeem(link)).rejects.toMatchObject(notValid);
  });

  test('lasts 15 minutes', async () => {
    const [prompt, late] = [await mailedLink(), await mailedLink()];
    server.clock.advance(14 * MINUTE);
    expect(await redeem(prompt)).toHaveProperty('customToken');
    server.clock.advance(MINUTE);
    await expect(redeem(late)).rejects.toMatchObject(notValid);
  });

  test('only names its address to a phone that expects another, or none', async () => {
    const link = await mailedLink();
    for (const email of [undefined, freshEmail()]) {
      expect(await redeem({ ...link, email })).toEqual({ email: link.email });
    }
    expect(await redeem(link)).toHaveProperty('customToken');
  });

  test('cannot be rebuilt from what the database holds', async () => {
    const { email, token } = await mailedLink();
    const { docs } = await server.db
      .signInLinks()
      .where('email', '==', email)
      .get();
    expect(JSON.stringify(docs[0].data())).not.toContain(token);
    await expect(redeem({ email, token: docs[0].id })).rejects.toMatchObject(
      notValid,
    );
  });

  test('does not open an account that claimed the address without proof', async () => {
    const link = await mailedLink();
    await server.auth.createUser({ email: link.email, emailVerified: false });
    await expect(redeem(link)).rejects.toMatchObject({ reason: 'otherMethod' });
  });
});

describe('asking for a link', () => {
  test('looks the same with and without an account, and creates none', async () => {
    const { email: known } = await server.person();
    const unknown = freshEmail();
    expect(await send(known)).toEqual(await send(unknown));
    await expect(server.auth.getUserByEmail(unknown)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('one inbox gets 5 links at a time and 20 a day, whoever asks', async () => {
    const email = freshEmail();
    for (let round = 0; round < 4; round += 1) {
      for (let link = 0; link < 5; link += 1) {
        await send(email);
      }
      await expect(send(email)).rejects.toMatchObject(tooOften);
      server.clock.advance(15 * MINUTE);
    }
    await expect(send(email)).rejects.toMatchObject(tooOften);
    expect(await server.mailTo(email)).toHaveLength(20);
  });

  test('tags and dots do not make another inbox', async () => {
    for (const name of ['maya', 'm.aya', 'maya+1', 'ma.ya+a.b', 'MAYA']) {
      await send(`${name}@example.com`);
    }
    await expect(send('may.a+6@example.com')).rejects.toMatchObject(tooOften);
    await expect(send('maya@example.org')).resolves.toBeUndefined();
  });

  test('one caller gets 60 links an hour, whatever the addresses', async () => {
    const call = server.caller();
    const ask = () => call('sendSignInLink', { email: freshEmail() });
    for (let link = 0; link < 60; link += 1) {
      await ask();
    }
    await expect(ask()).rejects.toMatchObject(tooOften);
  });

  test('a mail that cannot be sent is reported, and logged', async () => {
    const logged = jest.spyOn(logger, 'error').mockImplementation(() => {});
    const broken = await startTestServer({
      services: { sendMail: () => Promise.reject(new Error('No mail today')) },
    });
    await expect(
      broken
        .caller()('sendSignInLink', { email: freshEmail() })
        .finally(broken.close),
    ).rejects.toMatchObject({ reason: 'mailNotSent' });
    expect(logged).toHaveBeenCalledTimes(1);
  });

  test('the mail has the link in both forms, and the address stays text', async () => {
    const { mail, url } = await mailedLink(`o'neil&lt@${freshId()}.test`);
    expect(mail.html).toContain(`href="${url}"`);
    expect(mail.html).toContain('o&#39;neil&amp;lt@');
  });
});

describe('the landing page', () => {
  test('spends nothing, opens the app, and says what to do on a laptop', async () => {
    const link = await mailedLink();
    const page = await (await fetch(link.url)).text();
    expect(page).toContain(`href="tallyfork://s/${link.token}"`);
    expect(page).toContain('On a laptop?');
    expect(page).not.toContain(link.email);
    expect(await redeem(link)).toHaveProperty('customToken');
  });

  test('keeps a mangled token as text', async () => {
    const token = encodeURIComponent('"><b>');
    const page = await (await fetch(`${server.origin}/s/${token}`)).text();
    expect(page).toContain(`href="tallyfork://s/${token}"`);
  });
});
