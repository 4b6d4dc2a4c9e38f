import { range } from 'es-toolkit';
import { startTestServer } from '../../dev/testing';
import { DAY, inviteMessage, MINUTE } from '../../domain';
import { recordsOf } from '../core/database';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

let maya, jonas, group;
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  group = await server.group([maya]);
});

const join = (person, code = group.inviteCode) =>
  person.call('joinGroup', { code });
const stored = async () =>
  (await server.db.groups().doc(group.id).get()).data();

test('joining twice makes one member and one piece of news', async () => {
  await join(jonas, inviteMessage(server.origin, group));
  await expect(join(jonas, group.inviteCode.toLowerCase())).resolves.toEqual({
    groupId: group.id,
  });

  expect(await stored()).toMatchObject({
    memberIds: [maya.uid, jonas.uid],
    members: { [jonas.uid]: { displayName: 'Jonas' } },
  });
  expect(recordsOf(await server.db.messages(group.id).get())).toMatchObject([
    { senderId: jonas.uid, news: { type: 'joined' } },
  ]);
});

test('a code works for seven days, and after that only opens the group for its members', async () => {
  server.clock.set(group.inviteExpires - MINUTE);
  await join(jonas);
  server.clock.set(group.inviteExpires);

  await expect(join(await server.person())).rejects.toThrow('Invite not valid');
  await expect(join(jonas)).resolves.toEqual({ groupId: group.id });
});

test('a new code ends the old one and starts another week', async () => {
  server.clock.advance(6 * DAY);
  await maya.call('renewInvite', { groupId: group.id });
  await expect(join(jonas)).rejects.toThrow('Invite not valid');

  server.clock.advance(6 * DAY);
  await expect(join(jonas, (await stored()).inviteCode)).resolves.toEqual({
    groupId: group.id,
  });
});

test('ten wrong guesses shut someone out for a while, and right ones do not count', async () => {
  const period = 15 * MINUTE;
  server.clock.set(Math.ceil(server.now() / period) * period);
  await join(jonas);
  for (const n of range(10)) {
    await expect(join(jonas, `WRONG${n}`)).rejects.toThrow('Invite not valid');
  }

  await expect(join(jonas)).rejects.toMatchObject({ reason: 'tooOften' });
  server.clock.advance(period);
  await expect(join(jonas)).resolves.toEqual({ groupId: group.id });
});

test('two people cannot both take the fiftieth seat', async () => {
  await server.db
    .groups()
    .doc(group.id)
    .update({
      memberIds: [maya.uid, ...range(48).map(n => `guest-${n}`)],
    });
  const priya = await server.person();

  const outcomes = await Promise.allSettled([join(jonas), join(priya)]);

  expect(outcomes.flatMap(outcome => outcome.reason ?? [])).toMatchObject([
    { reason: 'groupFull' },
  ]);
  expect((await stored()).memberIds).toHaveLength(50);
});

test('an invite link’s page shows the code and opens the app, and tells nothing of the group', async () => {
  const response = await fetch(
    `${server.origin}/j/${group.inviteCode.toLowerCase()}`,
  );
  const html = await response.text();

  expect(html).toContain(`<strong>${group.inviteCode}</strong>`);
  expect(html).toContain(`href="tallyfork://join/${group.inviteCode}"`);
  expect(html).not.toContain(group.name);
  expect(response.headers.get('content-security-policy')).toContain(
    "default-src 'none'",
  );
});

test('a broken invite link says so', async () => {
  const response = await fetch(`${server.origin}/j/K7M`);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('Invite not valid');
});

test('the association files name our apps and links', async () => {
  const read = async name =>
    (await fetch(`${server.origin}/.well-known/${name}`)).json();
  const { appleAppId, androidPackage, androidCertificateSha256 } = server.apps;

  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [appleAppId], components: [{ '/': '/j/*' }, { '/': '/s/*' }] },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: androidPackage,
        sha256_cert_fingerprints: [androidCertificateSha256],
      },
    },
  ]);
});

test('a code names its group to whoever holds it, until it expires', async () => {
  const [host, guest] = await server.people('Maya', 'Jonas');
  const { id, name, type, inviteCode: code } = await server.group([host]);

  expect(await guest.call('previewInvite', { code })).toEqual({
    id,
    name,
    type,
    memberCount: 1,
    isMember: false,
  });
  server.clock.advance(7 * DAY);
  await expect(guest.call('previewInvite', { code })).rejects.toThrow(
    'Invite not valid',
  );
});

test('previewing and joining share one allowance of wrong codes', async () => {
  const guest = await server.person();
  const wrong = { code: '000000' };
  for (let guess = 0; guess < 10; guess++) {
    await Promise.allSettled([guest.call('previewInvite', wrong)]);
  }

  await expect(guest.call('joinGroup', wrong)).rejects.toThrow('Too many');
});
