import { omit } from 'es-toolkit';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { Notification } from 'react-native-notify-kit';
import { noteAfterAnswer, type SwipeAnswer } from '../../../domain';
import { sendAnswer } from '../../api/glance';
import {
  onNotificationEvent,
  startNotificationEvents,
} from './notificationEvents';
import { answerIn } from './notificationParts';
import { surfaces } from './surfaces';
import { androidSurfaces, handleWidgetTask } from './surfaces/android';
import { tray, withdrawRequests } from './tray';

/** iOS has no ongoing notification to go on in, so the one that was answered returns with the next card. */
async function answerOnIos(
  answer: SwipeAnswer,
  { id = '', title = '', body = '', data }: Notification = {},
) {
  const glance = await sendAnswer(await surfaces.readPass(), answer);
  // They may have signed out while the server was answering.
  if (!(await surfaces.readPass())) {
    return;
  }
  const asked = {
    id,
    title,
    body,
    link: String(data?.link),
    card: omit(answer, ['isYes']),
  };
  await withdrawRequests(glance);
  await tray.show(noteAfterAnswer(asked, answer, glance));
  await surfaces.refresh();
}

const answerFromNotification = (
  answer: SwipeAnswer,
  notification?: Notification,
) =>
  Platform.OS === 'android'
    ? androidSurfaces.answer(answer)
    : answerOnIos(answer, notification);

/** What the phone may wake us for with no screen. An entry point calls it before anything else. */
export function registerBackgroundTasks() {
  registerWidgetTaskHandler(handleWidgetTask);
  startNotificationEvents();
  onNotificationEvent(event => {
    const answer = answerIn(event);
    return answer && answerFromNotification(answer, event.detail.notification);
  });
}
