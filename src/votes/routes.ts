import type { VoteKey } from '../../domain';
import type { Screens } from '../types/navigation';
import VoteScreen from './screens/VoteScreen';

export type VoteRoutes = {
  /** Shows whichever fits the vote now: the ballot, live results, the draw or the winner. */
  Vote: VoteKey;
};

export const voteScreens: Screens<VoteRoutes> = {
  // Swiping back from anywhere on the screen would fight a swipe for yes.
  Vote: { component: VoteScreen, options: { fullScreenGestureEnabled: false } },
};
