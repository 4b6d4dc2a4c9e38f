import type { Transaction } from 'firebase-admin/firestore';
import {
  dinnerOn,
  isDinnerOver,
  plannedDinnerId,
  Refusal,
  type Dinner,
  type PlanDay,
} from '../../domain';
import { readIn } from '../core/readIn';
import type { Server } from '../core/server';

/** One date of a plan. Most are stored only once something happens to them, which `change` sees to. */
export async function findPlannedDinner(
  { db, now }: Server,
  groupId: string,
  date: PlanDay,
  tx?: Transaction,
) {
  const planRef = db.events(groupId).doc(date.eventId);
  const ref = db.dinners(groupId).doc(plannedDinnerId(date));
  const [planDoc, stored] = await Promise.all([
    readIn(tx, planRef),
    readIn(tx, ref),
  ]);
  const plan = planDoc.data();
  const dinner = plan && dinnerOn(plan, date.day, stored.data(), now());
  return (
    plan &&
    dinner && {
      plan,
      dinner,
      isStored: stored.exists,
      change: (writer: Transaction, changes: Partial<Dinner>) =>
        stored.exists
          ? writer.update(ref, changes)
          : writer.set(ref, { ...dinner, ...changes }),
    }
  );
}

/** The same, refusing a date that is called off or over. */
export async function readPlannedDinner(
  ...asked: Parameters<typeof findPlannedDinner>
) {
  const [server] = asked;
  const found = await findPlannedDinner(...asked);
  if (!found || found.dinner.isSkipped) {
    throw new Refusal('dateCalledOff');
  }
  if (isDinnerOver(found.dinner, server.now())) {
    throw new Refusal('dinnerOver');
  }
  return found;
}
