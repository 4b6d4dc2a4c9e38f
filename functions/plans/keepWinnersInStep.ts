import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { followDinner, type DinnerChange, type Group } from '../../domain';
import type { Server } from '../core/server';
import { changeGroup } from '../groups/changeGroup';

/** Every member listens to the group, so it is written only when a winner has changed. */
export function keepWinnersInStep(
  server: Server,
  tx: Transaction,
  group: Group,
  changes: DinnerChange[],
) {
  const recentWinners = changes.reduce(followDinner, group.recentWinners);
  if (!isEqual(recentWinners, group.recentWinners)) {
    changeGroup(server, tx, group.id, { recentWinners });
  }
}
