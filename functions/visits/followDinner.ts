import { isEqual } from 'es-toolkit';
import {
  hasBegun,
  presumedDiners,
  whoIsComing,
  whoSaidGoing,
  type Dinner,
} from '../../domain';
import { whenWritten } from '../core/triggers';
import { awaitDinner } from './awaitedDinners';
import { syncVisits } from './syncVisits';

const mayHaveVisits = (dinner: Dinner, now: number) =>
  (dinner.placeId !== null || dinner.isSkipped) &&
  (hasBegun(dinner, now) || whoIsComing(dinner).length > 0);

/** It tells from the change alone whether visits are touched, so a vote that merely closes costs no read. */
export const followDinner = whenWritten<Dinner>()(
  'followDinner',
  'groups/{groupId}/dinners/{dinnerId}',
  async (server, { params: { groupId, dinnerId }, before, after }) => {
    // A visit is its owner's, and outlives its group.
    if (!after) {
      return;
    }
    const key = { groupId, dinnerId };
    const now = server.now();
    const changed = (...fields: (keyof Dinner)[]) =>
      fields.some(field => !isEqual(before?.[field], after[field]));

    if (
      changed('mealAt', 'rsvps') &&
      !hasBegun(after, now) &&
      whoSaidGoing(after).length > 0
    ) {
      await awaitDinner(server, key, after.mealAt);
    }
    if (
      changed('mealAt', 'rsvps', 'onTheWay', 'placeId', 'isSkipped') &&
      (presumedDiners(after, now).length > 0 ||
        (before && mayHaveVisits(before, now)))
    ) {
      await syncVisits(server, key);
    }
  },
);
