import type { Screens } from '../types/navigation';

export type PollRoutes = {};

export const pollScreens: Screens<PollRoutes> = {};
