import type { Screens } from '../types/navigation';
import AfterDinnerScreen from './screens/AfterDinnerScreen';

export type VisitRoutes = {
  AfterDinner: { visitId: string };
};

export const visitScreens: Screens<VisitRoutes> = {
  AfterDinner: {
    component: AfterDinnerScreen,
    options: { presentation: 'containedTransparentModal', animation: 'none' },
  },
};
