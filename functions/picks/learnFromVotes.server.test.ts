import { range } from 'es-toolkit';
import { startTestServer } from '../../dev/testing';
import { HOUR } from '../../domain';
import { learnFromClosedVotes, VOTES_PER_SWEEP } from './learnFromVotes';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a backlog is worked off in batches, and a vote at the edge of one is not skipped', async () => {
  const { db } = server;
  const start = server.now() - HOUR;
  const batch = db.firestore.batch();
  const close = (id, after, ballotCount) =>
    batch.set(db.votes('g').doc(id), {
      groupId: 'g',
      mode: 'swipe',
      result: { closedAt: start + after, ballotCount },
    });
  range(VOTES_PER_SWEEP).forEach(n => close(`empty${n}`, n, 0));
  close('last', VOTES_PER_SWEEP - 1, 1);
  batch.set(db.decks('g').doc('last'), { cards: [] });
  await batch.commit();
  const lessonCount = async () => (await db.lessons('g').get()).size;

  await learnFromClosedVotes(server);
  expect(await lessonCount()).toBe(0);
  await learnFromClosedVotes(server);
  expect(await lessonCount()).toBe(1);
});
