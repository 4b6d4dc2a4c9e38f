import type { Feature } from '../core/feature';
import { announceOnMyWay } from '../dinners/announceOnMyWay';
import { closeOverdueVotes, failStalledBuilds } from './chores';
import { closeOnLastBallot } from './closeFinishedVotes';
import { closeVote } from './closeVote';
import { readGroupNeeds } from './readGroupNeeds';
import { settleVote } from './settleVote';
import { startVote } from './startVote';
import { switchToRunnerUp } from './switchToRunnerUp';

export const votes: Feature = {
  actions: [
    readGroupNeeds,
    startVote,
    closeVote,
    settleVote,
    switchToRunnerUp,
    announceOnMyWay,
  ],
  triggers: [closeOnLastBallot],
  chores: [closeOverdueVotes, failStalledBuilds],
};
