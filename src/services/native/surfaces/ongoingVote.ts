import { compact, escape } from 'es-toolkit';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import { glanceSchema, HOUR, SECOND, type Glance } from '../../../../domain';
import { androidLook, yesAndNo } from '../notificationParts';

const ID = 'ongoing-vote';

export async function mayShowOngoingVote() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

const appearance = async (body: string, deadline: number | undefined) => ({
  // Android keeps channels of lower importance off the Lock Screen. This one has no sound.
  channelId: await notifee.createChannel({
    id: ID,
    name: 'Open vote',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  }),
  ...androidLook,
  style: { type: AndroidStyle.BIGTEXT as const, text: body },
  ...(deadline
    ? {
        ongoing: true,
        autoCancel: false,
        timestamp: deadline,
        showChronometer: true,
        chronometerDirection: 'down' as const,
        timeoutAfter: Math.max(deadline - Date.now(), SECOND),
      }
    : { timeoutAfter: HOUR }),
});

async function display(glance: Glance) {
  const { heading, title, detail, notice, progress, credit } = glance;
  const { vote, card, deadline, link } = glance;
  // Android reads a notification's words as HTML.
  const body = escape(
    compact([notice, detail, card?.caution, progress, credit]).join(' · '),
  );
  await notifee.displayNotification({
    id: ID,
    subtitle: escape(heading),
    title: escape(title),
    body,
    data: {
      link,
      ...vote,
      ...(card && { placeId: card.placeId }),
      glance: JSON.stringify(glance),
    },
    android: {
      ...(await appearance(body, deadline)),
      actions: card ? yesAndNo : [],
    },
  });
}

/** The notification outlives the process that drew it, so it carries what it shows. */
async function glanceOnShow() {
  const shown = await notifee.getDisplayedNotifications();
  const kept = shown.find(({ id }) => id === ID)?.notification.data?.glance;
  return typeof kept === 'string'
    ? glanceSchema.safeParse(JSON.parse(kept)).data
    : undefined;
}

/** Keeps the open vote on the Lock Screen. Its winner takes its place, but never returns once dismissed. */
export async function showOngoingVote(glance: Glance) {
  const shown = await glanceOnShow();
  switch (glance.isMuted ? 'noVote' : glance.state) {
    case 'voting':
    case 'voted':
      return display(glance);
    case 'winner':
      return shown && display(glance);
    case 'offline':
      // The card and its buttons stay, for another try.
      return (
        shown && display({ ...shown, notice: glance.notice ?? glance.title })
      );
    case 'noVote':
    case 'signedOut':
      return notifee.cancelNotification(ID);
  }
}
