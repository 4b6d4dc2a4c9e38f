import type { Screens } from '../types/navigation';

export type PickRoutes = {};

export const pickScreens: Screens<PickRoutes> = {};
