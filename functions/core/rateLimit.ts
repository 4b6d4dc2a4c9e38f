import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../../domain';
import { hashOf } from './secrets';
import type { Server } from './server';

export interface RateLimit {
  max: number;
  per: number;
  message?: string;
}

/**
 * Counts `cost` against the subject's allowance, or refuses. It adds first and reads after,
 * which takes no lock: a burst may be refused early, but never let through.
 */
export async function spendAllowance(
  { db, now }: Server,
  subject: string,
  { max, per, message }: RateLimit,
  cost = 1,
) {
  const window = Math.floor(now() / per);
  const counter = db.rateLimits().doc(hashOf(`${subject}/${per}/${window}`));
  await counter.set(
    { count: FieldValue.increment(cost), purgeAt: (window + 1) * per },
    { merge: true },
  );
  const spent = (await counter.get()).data()?.count ?? cost;
  if (spent > max) {
    throw new Refusal('tooOften', message);
  }
}
