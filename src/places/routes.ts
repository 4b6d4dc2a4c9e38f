import type { Screens } from '../types/navigation';

export type PlaceRoutes = {};

export const placeScreens: Screens<PlaceRoutes> = {};
