import type { Screens } from '../types/navigation';
import PickPlacesScreen from './screens/PickPlacesScreen';

export type PlaceRoutes = {
  /** Opened by `useOwnPlaces`. */
  PickPlaces: { openerKey: string; ownPlaceIds: string[]; max: number };
};

export const placeScreens: Screens<PlaceRoutes> = {
  PickPlaces: { component: PickPlacesScreen },
};
