import { startTestServer } from '../../dev/testing';
import { layTable, totalsOf } from '../../dev/testing/fixtures/dinnerTable';
import { crowdOf } from '../../dev/testing/fixtures/openVote';
import { answersOf, noAnswers } from '../../domain';
import { answerVisit, removeVisit } from '../../src/api/visits';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const nothing = { answerCount: 0, busy: null, noise: null, costs: [] };
const dollars = costPerPerson => ({ costPerPerson, currency: 'USD' });

async function dinnerFor(size) {
  const people = await crowdOf(server, size);
  const table = await layTable(server, (await server.group(people)).id, {
    rsvps: Object.fromEntries(people.map(({ uid }) => [uid, 'going'])),
  });
  const write = async (person, answers) =>
    answerVisit(await person.backend(), await table.visit(person), {
      ...noAnswers,
      ...answers,
    });
  return {
    ...table,
    people,
    write,
    totals: () => totalsOf(server, table.placeId),
    async answer(person, answers) {
      await write(person, answers);
      await table.count(person);
    },
  };
}

test('totals hold no names and no dates, and keep currencies apart', async () => {
  const { people, answer, placeId } = await dinnerFor(4);
  await answer(people[0], { busy: 'packed', noise: 3, ...dollars(2500) });
  await answer(people[1], dollars(3500));
  await answer(people[2], { costPerPerson: 4000, currency: 'JPY' });
  await answer(people[3], {});

  expect((await server.db.placeTotals().doc(placeId).get()).data()).toEqual({
    id: placeId,
    answerCount: 3,
    busy: { packed: 1 },
    noise: { 3: 1 },
    costs: { USD: { sum: 6000, count: 2 }, JPY: { sum: 4000, count: 1 } },
  });
});

test('an edit replaces the earlier answer', async () => {
  const {
    people: [maya],
    answer,
    totals,
    dinner,
  } = await dinnerFor(1);
  await answer(maya, { busy: 'packed', noise: 3, ...dollars(2500) });
  const edited = {
    busy: 'quiet',
    noise: null,
    costPerPerson: 1800,
    currency: 'EUR',
  };
  await answer(maya, edited);

  expect(await totals()).toEqual({
    answerCount: 1,
    busy: 'quiet',
    noise: null,
    costs: [{ currency: 'EUR', count: 1, average: 1800 }],
  });
  expect((await dinner()).diners).toEqual({ [maya.uid]: edited });
});

test('removing a visit takes its answers out, undoing puts them back, and deleting it takes them out', async () => {
  const {
    people: [maya],
    answer,
    totals,
    dinner,
    visit,
    visitRef,
    count,
  } = await dinnerFor(1);
  await answer(maya, dollars(2500));
  const answered = await visit(maya);

  await removeVisit(await maya.backend(), answered);
  await count(maya);
  expect(await totals()).toEqual(nothing);

  await answer(maya, answersOf(answered));
  expect((await totals()).costs).toEqual([
    { currency: 'USD', count: 1, average: 2500 },
  ]);

  await visitRef(maya).delete();
  await server.fire(
    'countVisit',
    { userId: maya.uid, visitId: answered.id },
    answered,
  );
  await count(maya);
  expect(await totals()).toEqual(nothing);
  expect((await dinner()).diners).toEqual({});
});

test('answers given at once, each with a doubled trigger, count once each', async () => {
  const { people, write, count, totals, dinner } = await dinnerFor(5);
  await Promise.all(
    people.map(async (person, index) => {
      await write(person, dollars(1000 * (index + 1)));
      await Promise.all([count(person), count(person)]);
    }),
  );

  expect(await totals()).toMatchObject({
    answerCount: 5,
    costs: [{ count: 5, average: 3000 }],
  });
  expect(Object.keys((await dinner()).diners)).toHaveLength(5);
});

test('triggers that come late, twice or backwards leave the latest answer', async () => {
  const {
    people: [maya],
    write,
    visit,
    totals,
    dinner,
  } = await dinnerFor(1);
  const changes = [];
  for (const cost of [1000, 2000, 3000]) {
    const before = await visit(maya);
    await write(maya, dollars(cost));
    changes.unshift([before, await visit(maya)]);
  }
  for (const [before, after] of [...changes, ...changes]) {
    await server.fire(
      'countVisit',
      { userId: maya.uid, visitId: after.id },
      before,
      after,
    );
  }

  expect(await totals()).toMatchObject({
    answerCount: 1,
    costs: [{ count: 1, average: 3000 }],
  });
  expect((await dinner()).diners[maya.uid].costPerPerson).toBe(3000);
});

test('answers move with a dinner whose place changes', async () => {
  const {
    people: [maya],
    answer,
    change,
    count,
    totals,
  } = await dinnerFor(1);
  await answer(maya, { noise: 2 });
  await change({ placeId: 'runner-up' });
  await count(maya);

  expect(await totals()).toEqual(nothing);
  expect(await totalsOf(server, 'runner-up')).toMatchObject({
    answerCount: 1,
    noise: 2,
  });
});

test('an absurd cost that went round the form is not counted', async () => {
  const {
    people: [maya],
    answer,
    totals,
  } = await dinnerFor(1);
  await answer(maya, dollars(99_999_999));
  expect(await totals()).toEqual(nothing);
});

test('a visit outlives its group, and can still be answered', async () => {
  const {
    people: [maya],
    key,
    answer,
    totals,
    dinner,
    following,
  } = await dinnerFor(1);
  await following(() => maya.call('deleteGroup', { groupId: key.groupId }));
  await answer(maya, { busy: 'quiet' });

  expect((await totals()).busy).toBe('quiet');
  expect(await dinner()).toBeUndefined();
});
