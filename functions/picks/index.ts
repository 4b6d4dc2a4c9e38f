import type { Feature } from '../core/feature';
import { dismissPick } from './dismissPick';
import { learnFromClosedVotes } from './learnFromVotes';
import { readInsights } from './readInsights';
import { suggestForGroup } from './suggestForGroup';
import { suggestForMe } from './suggestForMe';
import { suggestTonight } from './suggestTonight';

export const picks: Feature = {
  actions: [
    dismissPick,
    readInsights,
    suggestForGroup,
    suggestForMe,
    suggestTonight,
  ],
  chores: [learnFromClosedVotes],
};
