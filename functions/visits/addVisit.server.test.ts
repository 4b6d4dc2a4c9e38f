import { freshId, startTestServer } from '../../dev/testing';
import { layTable, totalsOf } from '../../dev/testing/fixtures/dinnerTable';
import { DAY, noAnswers } from '../../domain';
import { answerVisit, removeVisit } from '../../src/api/visits';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

async function went(person, placeId) {
  const { visitId } = await person.call('addVisit', { placeId });
  return (await server.db.visits(person.uid).doc(visitId).get()).data();
}

test('someone with no group has a visit whose answers count, until their account goes', async () => {
  const robin = await server.person();
  const visit = await went(robin, freshId());
  await answerVisit(await robin.backend(), visit, { ...noAnswers, noise: 3 });
  await server.fire(
    'countVisit',
    { userId: robin.uid, visitId: visit.id },
    visit,
    visit,
  );
  expect(await totalsOf(server, visit.placeId)).toMatchObject({
    answerCount: 1,
    noise: 3,
  });

  await robin.call('deleteAccount', {});
  expect((await totalsOf(server, visit.placeId)).answerCount).toBe(0);
});

test('saying it twice is one meal, but another place or another day is a new one', async () => {
  const robin = await server.person();
  const [first, again] = await Promise.all([
    went(robin, 'kumo'),
    went(robin, 'kumo'),
  ]);
  expect(again.id).toBe(first.id);

  await went(robin, 'forno');
  server.clock.advance(DAY);
  await went(robin, 'kumo');
  expect((await server.db.visits(robin.uid).get()).size).toBe(3);
});

test('a visit that was removed can be made again', async () => {
  const robin = await server.person();
  await removeVisit(await robin.backend(), await went(robin, 'kumo'));

  expect((await went(robin, 'kumo')).status).toBe('went');
});

test('today’s dinner there with a group is that same visit', async () => {
  const maya = await server.person();
  const table = await layTable(server, (await server.group([maya])).id, {
    mealAt: server.now(),
    rsvps: { [maya.uid]: 'going' },
  });

  expect(await went(maya, table.placeId)).toMatchObject(table.key);
});
