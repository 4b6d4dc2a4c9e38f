import type { Cuisine, GroupKey, PlanDay } from '../../../domain';
import type { Screens } from '../../types/navigation';
import NewVoteScreen from './screens/NewVoteScreen';

/** What another screen can fill in beforehand. */
export type HeadStart = {
  ownPlaceIds?: string[];
  cuisines?: Cuisine[];
  mealAt?: number;
  /** The date of a plan that the vote is for, given with its `mealAt`. */
  date?: PlanDay;
  /** The id to start the vote under. If that vote has opened already, it is shown instead. */
  voteId?: string;
};

export type NewVoteRoutes = {
  NewVote: GroupKey & HeadStart;
};

export const newVoteScreens: Screens<NewVoteRoutes> = {
  NewVote: {
    component: NewVoteScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
