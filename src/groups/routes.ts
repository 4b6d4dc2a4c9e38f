import type { GroupKey } from '../../domain';
import type { Screens } from '../types/navigation';
import GroupScreen from './screens/GroupScreen';
import JoinScreen from './screens/JoinScreen';
import type { GroupTab } from './tabs';

export type GroupRoutes = {
  Group: GroupKey & { tab?: GroupTab };
  Join: { code?: string } | undefined;
};

export const groupScreens: Screens<GroupRoutes> = {
  Group: { component: GroupScreen },
  Join: { component: JoinScreen },
};
