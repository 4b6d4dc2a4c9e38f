import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Links, Unsubscribe } from '..';

type Listener = (event: Event) => unknown;

const listeners = new Set<Listener>();

/** Hears events with the app open, behind or closed. The phone stays awake until a returned promise settles. */
export function onNotificationEvent(listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function tellListeners(event: Event) {
  await Promise.all([...listeners].map(listener => listener(event)));
}

/** The library keeps only one background handler, so nothing else may set it. */
export function startNotificationEvents() {
  notifee.onBackgroundEvent(tellListeners);
  notifee.onForegroundEvent(tellListeners);
}

const linkIn = (notification: Notification | undefined) =>
  typeof notification?.data?.link === 'string' ? notification.data.link : null;

/** A tap on a notification with a `link` in its data arrives like any other link. */
export const withNotificationTaps = (links: Links): Links => ({
  ...links,
  initial: async () =>
    (await links.initial()) ??
    linkIn((await notifee.getInitialNotification())?.notification),
  subscribe(listener) {
    const stops = [
      links.subscribe(listener),
      onNotificationEvent(async ({ type, detail }) => {
        const link = type === EventType.PRESS && linkIn(detail.notification);
        if (link) {
          listener(link);
          // Android holds every tap as the initial one until asked, and would open it again with the next activity.
          await notifee.getInitialNotification();
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  },
});
