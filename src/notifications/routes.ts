import type { Screens } from '../types/navigation';
import NotificationsScreen from './screens/NotificationsScreen';

export type NotificationRoutes = { Notifications: undefined };

export const notificationScreens: Screens<NotificationRoutes> = {
  Notifications: { component: NotificationsScreen },
};
