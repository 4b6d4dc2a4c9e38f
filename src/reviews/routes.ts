import type { Screens } from '../types/navigation';

export type ReviewRoutes = { ReviewEditor: { placeId: string } };

export const reviewScreens: Screens<ReviewRoutes> = {};
