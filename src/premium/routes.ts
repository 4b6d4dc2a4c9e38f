import type { Screens } from '../types/navigation';

export type PremiumRoutes = {};

export const premiumScreens: Screens<PremiumRoutes> = {};
