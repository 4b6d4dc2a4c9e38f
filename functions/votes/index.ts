import type { Feature } from '../core/feature';
import { announceOnMyWay } from '../dinners/announceOnMyWay';
import { closeOverdueVotes, failStalledBuilds } from './chores';
import { closeOnLastBallot } from './closeFinishedVotes';
import { closeVote } from './closeVote';
import { settleVote } from './settleVote';
import { switchToRunnerUp } from './switchToRunnerUp';

export const votes: Feature = {
  actions: [closeVote, settleVote, switchToRunnerUp, announceOnMyWay],
  triggers: [closeOnLastBallot],
  chores: [closeOverdueVotes, failStalledBuilds],
};
