import { isEqual } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import {
  answersOf,
  hasAnswers,
  type CountedAnswers,
  type Visit,
} from '../../domain';
import type { Server } from '../core/server';

/** Increments need no read, so answers about one place never wait for each other. */
function stepsFor(
  { busy, noise, costPerPerson, currency }: CountedAnswers,
  sign: 1 | -1,
) {
  const step = FieldValue.increment(sign);
  return {
    answerCount: step,
    ...(busy && { busy: { [busy]: step } }),
    ...(noise && { noise: { [noise]: step } }),
    ...(costPerPerson && currency
      ? {
          costs: {
            [currency]: {
              count: step,
              sum: FieldValue.increment(sign * costPerPerson),
            },
          },
        }
      : {}),
  };
}

/** Takes out of the totals what a visit last put in, and puts in what it says now. It reads, then writes. */
export async function recount(
  { db }: Server,
  tx: Transaction,
  id: string,
  visit: Visit | undefined,
) {
  const ref = db.countedAnswers().doc(id);
  const counted = (await tx.get(ref)).data();
  const said = visit && { id, placeId: visit.placeId, ...answersOf(visit) };
  const current = said && hasAnswers(said) ? said : undefined;
  if (isEqual(counted, current)) {
    return;
  }

  const add = (answers: CountedAnswers, sign: 1 | -1) =>
    tx.set(db.placeTotals().doc(answers.placeId), stepsFor(answers, sign), {
      merge: true,
    });
  if (counted) {
    add(counted, -1);
  }
  if (current) {
    add(current, 1);
    tx.set(ref, current);
  } else {
    tx.delete(ref);
  }
}
