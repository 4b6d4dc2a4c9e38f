import type { Feature } from '../core/feature';
import { beginAwaitedDinners } from './awaitedDinners';
import { claimVisit } from './claimVisit';
import { countVisit } from './countVisit';
import { followDinner } from './followDinner';

export const visits: Feature = {
  actions: [claimVisit],
  triggers: [followDinner, countVisit],
  chores: [beginAwaitedDinners],
};
