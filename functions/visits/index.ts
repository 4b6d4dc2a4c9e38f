import type { Feature } from '../core/feature';
import { addVisit } from './addVisit';
import { beginAwaitedDinners } from './awaitedDinners';
import { claimVisit } from './claimVisit';
import { countVisit } from './countVisit';
import { followDinner } from './followDinner';

export const visits: Feature = {
  actions: [addVisit, claimVisit],
  triggers: [followDinner, countVisit],
  chores: [beginAwaitedDinners],
};
