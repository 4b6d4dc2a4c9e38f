import type { GroupKey } from '../../domain';
import type { Screens } from '../types/navigation';

export type GroupTab = 'votes' | 'members';

export type GroupRoutes = {
  Group: GroupKey & { tab?: GroupTab };
  Join: { code?: string } | undefined;
};

export const groupScreens: Screens<GroupRoutes> = {};
