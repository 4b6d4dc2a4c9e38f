import type { Screens } from '../types/navigation';
import TonightScreen from './screens/TonightScreen';

export type PickRoutes = { Tonight: undefined };

export const pickScreens: Screens<PickRoutes> = {
  Tonight: { component: TonightScreen },
};
