import type { VoteKey } from '../../domain';
import type { Screens } from '../types/navigation';
import PickPlacesScreen from './screens/PickPlacesScreen';
import PlaceScreen from './screens/PlaceScreen';

export type PlaceRoutes = {
  /** Opened from a vote, the page also says what that vote knows of the place. */
  Place: { placeId: string; vote?: VoteKey };
  /** Opened by `useOwnPlaces`. */
  PickPlaces: { openerKey: string; ownPlaceIds: string[]; max: number };
};

export const placeScreens: Screens<PlaceRoutes> = {
  Place: { component: PlaceScreen },
  PickPlaces: { component: PickPlacesScreen },
};
