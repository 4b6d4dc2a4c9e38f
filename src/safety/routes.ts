import type { Screens } from '../types/navigation';
import BlockedPeopleScreen from './screens/BlockedPeopleScreen';

export type SafetyRoutes = { BlockedPeople: undefined };

export const safetyScreens: Screens<SafetyRoutes> = {
  BlockedPeople: { component: BlockedPeopleScreen },
};
