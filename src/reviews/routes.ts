import type { Screens } from '../types/navigation';

export type ReviewRoutes = {};

export const reviewScreens: Screens<ReviewRoutes> = {};
