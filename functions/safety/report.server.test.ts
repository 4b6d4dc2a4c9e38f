import { range } from 'es-toolkit';
import { freshId, startTestServer } from '../../dev/testing';
import { DAY, reviewIdOf } from '../../domain';
import { deleteMessage, sendMessage } from '../../src/api/chat';
import { recordsOf } from '../core/database';

let server, maya, jonas, subject;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas]);
  subject = { kind: 'message', groupId: group.id, messageId: freshId() };
  await sendMessage(await jonas.backend(), jonas.uid, {
    ...subject,
    body: 'Buy my course',
  });
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

const report = (person, what = subject) =>
  person.call('report', { subject: what, reason: 'spam' });
const reportsBy = async ({ uid }) =>
  recordsOf(await server.db.reports().where('reporterId', '==', uid).get());

test('a report keeps the words after their author deletes them, and is filed once', async () => {
  await report(maya);
  await report(maya);
  await deleteMessage(await jonas.backend(), subject);

  expect(await reportsBy(maya)).toMatchObject([
    { subject, reason: 'spam', authorId: jonas.uid, text: 'Buy my course' },
  ]);
  await expect(report(maya)).rejects.toMatchObject({ reason: 'notFound' });
});

test('only another member can report a message', async () => {
  await expect(report(await server.person())).rejects.toMatchObject({
    reason: 'notMember',
  });
  await expect(report(jonas)).rejects.toMatchObject({ reason: 'ownWords' });
});

test('anyone signed in can report a review that exists', async () => {
  const key = { userId: jonas.uid, placeId: 'kumo' };
  await server.db
    .reviews()
    .doc(reviewIdOf(key))
    .set({ ...key, text: 'Eat at mine instead' });
  const stranger = await server.person();
  const review = { kind: 'review', authorId: jonas.uid, placeId: 'kumo' };
  await report(stranger, review);

  expect(await reportsBy(stranger)).toMatchObject([
    { authorId: jonas.uid, text: 'Eat at mine instead' },
  ]);
  await expect(
    report(stranger, { ...review, placeId: 'forno' }),
  ).rejects.toMatchObject({ reason: 'notFound' });
});

test('the 21st report of a day is refused', async () => {
  server.clock.set(Math.ceil(Date.now() / DAY) * DAY);
  await Promise.all(range(20).map(() => report(maya)));
  await expect(report(maya)).rejects.toMatchObject({ reason: 'tooOften' });
});
