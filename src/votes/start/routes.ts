import type { Cuisine, GroupKey } from '../../../domain';
import type { Screens } from '../../types/navigation';
import NewVoteScreen from './screens/NewVoteScreen';

/** What another screen can fill in beforehand. */
export type HeadStart = {
  ownPlaceIds?: string[];
  cuisines?: Cuisine[];
  mealAt?: number;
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
