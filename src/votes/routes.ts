import type { VoteKey } from '../../domain';
import type { Screens } from '../types/navigation';

export type VoteRoutes = {
  /** Shows whichever fits the vote now: the ballot, live results, the draw or the winner. */
  Vote: VoteKey;
};

export const voteScreens: Screens<VoteRoutes> = {};
