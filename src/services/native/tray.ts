import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import {
  lastCallId,
  nudgeId,
  voteStartId,
  type Glance,
  type Note,
} from '../../../domain';
import type { Tray } from '../push';
import { androidLook, yesAndNo } from './notificationParts';

const CARD_CATEGORY = 'card';

async function onAndroid({ title, body, card }: Note): Promise<Notification> {
  // Android reads a notification's words as HTML.
  const text = escape(body).replaceAll('\n', '<br>');
  return {
    title: escape(title),
    body: text,
    android: {
      ...androidLook,
      channelId: await notifee.createChannel({
        id: 'groups',
        name: 'Your groups',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      }),
      style: { type: AndroidStyle.BIGTEXT, text },
      actions: card ? yesAndNo : [],
    },
  };
}

async function onIos({ title, body, card }: Note): Promise<Notification> {
  await notifee.setNotificationCategories([
    {
      id: CARD_CATEGORY,
      actions: yesAndNo.map(action => ({
        id: action.pressAction.id,
        title: action.title,
      })),
    },
  ]);
  return {
    title,
    body,
    ios: { sound: 'default', ...(card && { categoryId: CARD_CATEGORY }) },
  };
}

const notificationFor = async (note: Note): Promise<Notification> => ({
  ...(await (Platform.OS === 'android' ? onAndroid : onIos)(note)),
  id: note.id,
  data: { link: note.link, ...note.card },
});

export const tray: Tray = {
  async show(note) {
    await notifee.cancelTriggerNotification(note.id);
    await notifee.displayNotification(await notificationFor(note));
  },
  async schedule(note, timestamp) {
    await notifee.createTriggerNotification(await notificationFor(note), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An exact alarm needs a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancel: id => notifee.cancelNotification(id),
  clear: () => notifee.cancelAllNotifications(),
};

/** Takes away what asks for a ballot once it is in, which a closed app learns only from a glance. */
export async function withdrawRequests({ state, vote }: Glance) {
  if (vote && state !== 'voting') {
    await Promise.all(
      [voteStartId, nudgeId, lastCallId].map(idOf =>
        tray.cancel(idOf(vote.voteId)),
      ),
    );
  }
}
