import type { Screens } from '../types/navigation';

export type VisitRoutes = {};

export const visitScreens: Screens<VisitRoutes> = {};
