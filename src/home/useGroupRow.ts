import { compact } from 'es-toolkit';
import { isDinnerOver } from '../../domain';
import { plansFeed } from '../api/plans';
import { useUnreadCount } from '../chat/unread/useUnreadCount';
import { sizeWords } from '../groups/groupWords';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { usePlace } from '../places';
import { useFeed, useNow } from '../store';
import { dayAndTimeWords } from '../time';
import { outlookOf } from './outlook';
import type { HomeGroup } from './useHome';

export function useGroupRow({ group, vote }: HomeGroup) {
  const navigation = useAppNavigation();
  const now = useNow();
  const unread = useUnreadCount(group);
  // Plans and the group alone tell this, which keeps a vote's other writes from costing Home a read.
  const plans = useFeed(plansFeed(group.id)).data;
  const { nextAt, placeId } = outlookOf(group, plans, now);
  const place = usePlace(vote ? undefined : placeId).data?.name;
  const [latest] = group.recentWinners;
  const when =
    latest && !isDinnerOver(latest, now) ? 'Eating at' : 'Last time:';
  const unplanned = place ? `${when} ${place}` : sizeWords(group);

  return {
    unread,
    lines: nextAt
      ? compact([dayAndTimeWords(nextAt, now), place])
      : [unplanned],
    open: () =>
      navigation.navigate('Group', {
        groupId: group.id,
        tab: unread > 0 && !vote ? 'chat' : 'votes',
      }),
  };
}
