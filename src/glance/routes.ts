import type { Screens } from '../types/navigation';

export type GlanceRoutes = {};

export const glanceScreens: Screens<GlanceRoutes> = {};
