import type { Screens } from '../types/navigation';

export type PlanRoutes = {};

export const planScreens: Screens<PlanRoutes> = {};
