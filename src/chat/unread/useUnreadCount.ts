import { isUnreadBy, type Group, type Message } from '../../../domain';
import { messagesFeed, unreadFeed } from '../../api/chat';
import { keyOf } from '../../api/feeds';
import { useAppSelector, useFeed, type RootState } from '../../store';
import { useReader } from './useReader';

const selectOpenChat = ({ liveFeeds }: RootState, groupId: string) =>
  liveFeeds[keyOf(messagesFeed(groupId))]?.data as Message[] | undefined;

/** While the chat is open it counts from that, so that no message is read from the server twice. */
export function useUnreadCount(group: Group | null | undefined) {
  const reader = useReader(group);
  const inOpenChat = useAppSelector(
    state => group && selectOpenChat(state, group.id),
  );
  const { data = [] } = useFeed(
    group && !inOpenChat && Number.isFinite(reader.readUpTo)
      ? unreadFeed(group.id, reader.readUpTo)
      : undefined,
  );
  return (inOpenChat ?? data).filter(message => isUnreadBy(reader, message))
    .length;
}
