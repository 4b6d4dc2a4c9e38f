import type { Screens } from '../types/navigation';

export type ChatRoutes = {};

export const chatScreens: Screens<ChatRoutes> = {};
