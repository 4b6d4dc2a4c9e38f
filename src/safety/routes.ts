import type { Screens } from '../types/navigation';

export type SafetyRoutes = {};

export const safetyScreens: Screens<SafetyRoutes> = {};
