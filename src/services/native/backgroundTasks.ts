import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { SwipeAnswer } from '../../../domain';
import { sendAnswer } from '../../api/glance';
import {
  onNotificationEvent,
  startNotificationEvents,
} from './notificationEvents';
import { surfaces } from './surfaces';
import { androidSurfaces, handleWidgetTask } from './surfaces/android';
import { answerIn } from './surfaces/ongoingVote';

async function answerFromNotification(answer: SwipeAnswer) {
  if (Platform.OS === 'android') {
    return androidSurfaces.answer(answer);
  }
  const glance = await sendAnswer(await surfaces.readPass(), answer);
  await surfaces.refresh();
  return glance;
}

/** What the phone may wake us for with no screen. An entry point calls it before anything else. */
export function registerBackgroundTasks() {
  registerWidgetTaskHandler(handleWidgetTask);
  startNotificationEvents();
  onNotificationEvent(event => {
    const answer = answerIn(event);
    return answer && answerFromNotification(answer);
  });
}
