import type { openServer } from '../../../dev/testing/openServer';
import { freshId } from '../../../dev/testing/people';
import {
  noAnswers,
  summariseTotals,
  visitIdOf,
  type Dinner,
  type VisitAnswers,
  type VisitKey,
} from '../../../domain';
import { sampleDinner } from '../../../domain/visits/testing/sampleDinner';

type OpenServer = ReturnType<typeof openServer>;
type Person = Awaited<ReturnType<OpenServer['person']>>;

export async function totalsOf({ db }: OpenServer, placeId: string) {
  const totals = (await db.placeTotals().doc(placeId).get()).data();
  return summariseTotals(totals ?? { answerCount: 0 });
}

/** One dinner's records, with its triggers fired by hand. */
export function tableAt(server: OpenServer, key: VisitKey) {
  const ref = server.db.dinners(key.groupId).doc(key.dinnerId);
  const visitId = visitIdOf(key);
  const visitRef = ({ uid }: Person) => server.db.visits(uid).doc(visitId);
  const dinner = async () => (await ref.get()).data();
  const count = ({ uid }: Person) =>
    server.fire('countVisit', { userId: uid, visitId }, undefined, key);

  async function following(change: () => Promise<unknown>) {
    const before = await dinner();
    await change();
    await server.fire('followDinner', key, before, await dinner());
  }

  return {
    key,
    ref,
    visitRef,
    dinner,
    count,
    following,
    visit: async (person: Person) => (await visitRef(person).get()).data(),
    change: (changes: Partial<Dinner>) => following(() => ref.update(changes)),
    /** With no answers given, the question is left waiting. */
    async went(person: Person, answers?: Partial<VisitAnswers>) {
      await person.call('claimVisit', key);
      if (answers) {
        const currency = answers.costPerPerson ? 'USD' : null;
        await visitRef(person).update({
          ...noAnswers,
          currency,
          ...answers,
          askAt: null,
        });
      }
      await count(person);
    },
  };
}

/** A new dinner of the group's, beginning now unless told. */
export async function layTable(
  server: OpenServer,
  groupId: string,
  changes?: Partial<Dinner>,
) {
  const dinner = sampleDinner({
    id: freshId(),
    groupId,
    placeId: freshId(),
    mealAt: server.now(),
    ...changes,
  });
  const table = tableAt(server, { groupId, dinnerId: dinner.id });
  await table.following(() => table.ref.set(dinner));
  return { ...table, placeId: dinner.placeId, mealAt: dinner.mealAt };
}
