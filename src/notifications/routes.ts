import type { Screens } from '../types/navigation';

export type NotificationRoutes = {};

export const notificationScreens: Screens<NotificationRoutes> = {};
