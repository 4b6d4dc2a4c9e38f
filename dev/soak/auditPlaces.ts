import { isEqual, sumBy, union } from 'es-toolkit';
import { answersOf, busyLevels, hasAnswers, noiseLevels } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import type { Server } from '../../functions/core/server';
import { broken } from './broken';

/** Totals are kept by steps up and down, so here they are added up afresh from the visits. */
export async function auditPlaces({ db }: Server) {
  const [visits, dinners, reviews, users, totals] = await Promise.all([
    db.all('visits').where('status', '==', 'went').get().then(recordsOf),
    db.all('dinners').get().then(recordsOf),
    db.reviews().get().then(recordsOf),
    db.users().get().then(recordsOf),
    db.placeTotals().get(),
  ]);

  function auditTotals(placeId: string) {
    const kept = totals.docs.find(({ id }) => id === placeId)?.data();
    const said = visits.filter(
      visit => visit.placeId === placeId && hasAnswers(visit),
    );
    return broken(`Place ${placeId}`, {
      'counts each answer once': (kept?.answerCount ?? 0) === said.length,
      'adds up how busy it was': busyLevels.every(
        level =>
          (kept?.busy?.[level] ?? 0) ===
          said.filter(({ busy }) => busy === level).length,
      ),
      'adds up how loud it was': noiseLevels.every(
        level =>
          (kept?.noise?.[level] ?? 0) ===
          said.filter(({ noise }) => noise === level).length,
      ),
      'adds up what it cost': ['USD', 'EUR'].every(
        currency =>
          (kept?.costs?.[currency]?.sum ?? 0) ===
          sumBy(said, visit =>
            visit.currency === currency ? Number(visit.costPerPerson) : 0,
          ),
      ),
    });
  }

  return [
    ...union(
      totals.docs.map(({ id }) => id),
      visits.map(({ placeId }) => placeId),
    ).flatMap(auditTotals),
    ...dinners.flatMap(({ id, diners }) =>
      broken(`Dinner ${id}`, {
        'lists who went, with their answers': isEqual(
          diners,
          Object.fromEntries(
            visits
              .filter(({ dinnerId }) => dinnerId === id)
              .map(visit => [visit.userId, answersOf(visit)]),
          ),
        ),
      }),
    ),
    ...reviews.flatMap(({ id, userId, authorName }) =>
      broken(`Review ${id}`, {
        'bears its author’s name':
          users.find(user => user.id === userId)?.displayName === authorName,
      }),
    ),
  ];
}
