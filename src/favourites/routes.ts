import type { Screens } from '../types/navigation';

export type FavouriteRoutes = {};

export const favouriteScreens: Screens<FavouriteRoutes> = {};
