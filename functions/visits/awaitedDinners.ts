import { visitIdOf, type VisitKey } from '../../domain';
import type { Chore } from '../core/feature';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { syncVisits } from './syncVisits';

/** Each meal time has a marker of its own, so a late trigger cannot put an old time over a new one. */
export const awaitDinner = ({ db }: Server, key: VisitKey, mealAt: number) =>
  db
    .awaitedDinners()
    .doc(`${visitIdOf(key)}_${mealAt}`)
    .set({ ...key, mealAt });

export const beginAwaitedDinners: Chore = async server => {
  const begun = await server.db
    .awaitedDinners()
    .where('mealAt', '<=', server.now())
    .get();
  await attemptEach(begun.docs, async marker => {
    await syncVisits(server, marker.data());
    await marker.ref.delete();
  });
};
