import {
  AndroidVisibility,
  EventType,
  type AndroidAction,
  type Event,
} from 'react-native-notify-kit';
import { swipeAnswerSchema } from '../../../domain';
import { lightColors } from '../../theme/colors';

export const androidLook = {
  smallIcon: 'ic_notification',
  color: lightColors.action,
  visibility: AndroidVisibility.PRIVATE,
  onlyAlertOnce: true,
  pressAction: { id: 'default' },
};

/** For any notification whose data has a card's `groupId`, `voteId` and `placeId`. */
export const yesAndNo: AndroidAction[] = [
  { title: 'No', pressAction: { id: 'no' } },
  { title: 'Yes', pressAction: { id: 'yes' } },
];

/** The answer given, if the event is a press on one of those. */
export function answerIn({
  type,
  detail: { pressAction, notification },
}: Event) {
  const id = type === EventType.ACTION_PRESS && pressAction?.id;
  return id === 'yes' || id === 'no'
    ? swipeAnswerSchema.safeParse({
        ...notification?.data,
        isYes: id === 'yes',
      }).data
    : undefined;
}
