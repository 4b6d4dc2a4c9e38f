import type { Cuisine, GroupKey } from '../../../domain';
import type { Screens } from '../../types/navigation';

export type NewVoteRoutes = {
  NewVote: GroupKey & { ownPlaceIds?: string[]; cuisines?: Cuisine[] };
};

export const newVoteScreens: Screens<NewVoteRoutes> = {};
