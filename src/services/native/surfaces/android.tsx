import {
  getWidgetInfo,
  requestWidgetUpdate,
  type WidgetTaskHandler,
} from 'react-native-android-widget';
import { swipeAnswerSchema } from '../../../../domain';
import { drawnSurfaces } from '../../../glance/drawnSurfaces';
import { darkColors, lightColors } from '../../../theme/colors';
import { keychainStorage } from '../keychain';
import { withdrawRequests } from '../tray';
import { mayShowOngoingVote, showOngoingVote } from './ongoingVote';
import { VoteWidget } from './VoteWidget';

/** The name of its receiver in the manifest. */
const WIDGET_NAME = 'VoteWidget';

export const androidSurfaces = drawnSurfaces(keychainStorage, {
  isInUse: async () =>
    (await getWidgetInfo(WIDGET_NAME)).length > 0 || mayShowOngoingVote(),

  draw: glance =>
    Promise.all([
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => ({
          light: <VoteWidget glance={glance} colors={lightColors} />,
          dark: <VoteWidget glance={glance} colors={darkColors} />,
        }),
      }),
      showOngoingVote(glance),
      withdrawRequests(glance),
    ]),
});

export const handleWidgetTask: WidgetTaskHandler = async ({
  widgetAction,
  clickActionData,
}) => {
  const answer = swipeAnswerSchema.safeParse(clickActionData).data;
  if (answer) {
    await androidSurfaces.answer(answer);
  } else if (widgetAction !== 'WIDGET_DELETED') {
    await androidSurfaces.refresh();
  }
};
