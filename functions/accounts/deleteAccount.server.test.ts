import { mapValues, sumBy, uniq } from 'es-toolkit';
import { logger } from 'firebase-functions';
import { seed } from '../../dev/seed';
import { logins } from '../../dev/seed/logins';
import { startTestServer } from '../../dev/testing';
import { makePlan } from '../../dev/testing/fixtures/makePlan';
import { passFor } from '../../dev/testing/fixtures/passFor';
import { grantGroupPremium } from '../../dev/testing/premium';
import { MINUTE, SECOND } from '../../domain';
import { recordsOf } from '../core/database';
import { fates } from './fates';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  server.clock.reset();
  jest.restoreAllMocks();
});
afterAll(() => server.close());

/** Walks the database itself, so it also finds a collection that nobody declared. */
async function documentsUnder(parent) {
  const lists = await parent.listCollections();
  const refs = await Promise.all(lists.map(list => list.listDocuments()));
  const found = await Promise.all(
    refs.flat().map(async ref => [
      {
        collection: ref.parent.id,
        text: `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
      },
      ...(await documentsUnder(ref)),
    ]),
  );
  return found.flat();
}

const holding = (documents, ...words) =>
  uniq(
    documents
      .filter(({ text }) => words.some(word => text.includes(word)))
      .map(({ collection }) => collection),
  );
const all = async name => recordsOf(await server.db.all(name).get());
const ownerOf = async ({ id }) =>
  (await server.db.groups().doc(id).get()).data()?.ownerId;

test('someone who used every feature leaves no name or address anywhere', async () => {
  const { db } = server;
  const {
    people: { jonas, maya },
    groups,
  } = await seed(
    server,
    server.center,
    mapValues(logins, ({ name, tastes }) => ({
      name: `${name} Quill`,
      tastes,
    })),
  );
  const { uid, name, email } = jonas;
  const plan = await makePlan(server, groups.dateNight.id, jonas);
  await plan.dateAt(0).answer(jonas, 'going');
  const [poll] = await all('polls');
  await db
    .answers({ groupId: poll.groupId, pollId: poll.id })
    .doc(uid)
    .set({ userId: uid, option: 0 });
  const { placeId } = (await all('reviews')).find(
    ({ userId }) => userId === uid,
  );
  await maya.call('report', {
    subject: { kind: 'review', placeId, authorId: uid },
    reason: 'spam',
  });
  await db.blocks(maya.uid).doc(uid).set({ blockedId: uid, name });
  await jonas.call('dismissPick', { placeId, isDismissed: true });
  await jonas.call('sendSignInLink', { email });
  await passFor(server, jonas);
  const { venmo, paypal } = (await db.paymentNames().doc(uid).get()).data();
  const messages = await all('messages');
  const shares = (await all('splits')).map(split => split.shares);
  expect(
    holding(await documentsUnder(db.firestore), name, email, venmo),
  ).toEqual(
    expect.arrayContaining([
      'blocks',
      'groups',
      'reviews',
      'signInLinks',
      'splits',
    ]),
  );

  const justSignedIn = server.caller({
    token: { uid, auth_time: server.now() / SECOND },
  });
  await justSignedIn('deleteAccount', {});

  const left = await documentsUnder(db.firestore);
  expect(holding(left, name, email, venmo, paypal)).toEqual([]);
  expect(
    holding(left, uid).filter(kept => fates[kept] !== 'staysNameless'),
  ).toEqual(['deletedAccounts']);
  await expect(server.auth.getUser(uid)).rejects.toThrow('no user record');
  expect(await ownerOf(groups.dateNight)).toBe(maya.uid);
  expect((await plan.stored()).authorId).toBe(maya.uid);
  expect(await all('messages')).toHaveLength(messages.length);
  expect((await all('splits')).map(split => split.shares)).toEqual(shares);
  expect((await all('dinners')).filter(({ diners }) => uid in diners)).toEqual(
    [],
  );
  expect(await all('countedAnswers')).toHaveLength(
    sumBy(await all('placeTotals'), totals => totals.answerCount),
  );
}, 120_000);

test('the longest-standing member with room inherits, or else the longest-standing', async () => {
  const [maya, full, priya] = await server.people('Maya', 'Jonas', 'Priya');
  for (const name of ['One', 'Two', 'Three']) {
    await server.group([full], { name });
  }
  const groups = [
    await server.group([maya, full, priya]),
    await server.group([maya, full]),
    await server.group([maya]),
  ];
  await maya.call('deleteAccount', {});
  expect(await Promise.all(groups.map(ownerOf))).toEqual([
    priya.uid,
    full.uid,
    undefined,
  ]);
});

test('a group keeps the Premium that they paid for, but not who paid', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas]);
  const { expiresAt } = await grantGroupPremium(server, maya, group);
  await maya.call('leaveGroup', { groupId: group.id, successorId: jonas.uid });

  await maya.call('deleteAccount', {});

  expect((await server.db.groups().doc(group.id).get()).data()).toMatchObject({
    groupPremiumUntil: expiresAt,
    groupPremiumPayerId: null,
  });
});

test.each(['groups', 'messages', 'users'])(
  'after a crash at %s they are out at once, and the sweep finishes',
  async step => {
    const [maya, jonas] = await server.people('Maya', 'Jonas');
    const group = await server.group([maya, jonas]);
    jest.spyOn(logger, 'error').mockImplementation();
    jest.spyOn(fates, step).mockRejectedValueOnce(new Error('Crash'));
    const isIn = async name =>
      (await server.db[name]().doc(maya.uid).get()).exists;

    await maya.call('deleteAccount', {});
    expect(await isIn('users')).toBe(true);
    await expect(maya.call('openAccount', {})).rejects.toMatchObject({
      reason: 'signedOut',
    });

    server.clock.advance(3 * MINUTE);
    await server.sweep();
    expect(
      await Promise.all(['users', 'preferences', 'deletedAccounts'].map(isIn)),
    ).toEqual([false, false, false]);
    expect(await ownerOf(group)).toBe(jonas.uid);
  },
);

test('a marker that the operator adds by hand deletes the account', async () => {
  const { uid } = await server.person({ name: 'Maya' });
  await server.db.deletedAccounts().doc(uid).set({ deletedAt: 0 });
  await server.sweep();
  expect((await server.db.users().doc(uid).get()).exists).toBe(false);
  await expect(server.auth.getUser(uid)).rejects.toThrow('no user record');
});
