import { type Group, isUnreadBy } from '../../../domain';
import { unreadFeed } from '../../api/chat';
import { useFeed } from '../../store';
import { useReader } from './useReader';

export function useUnreadCount(group: Group | null | undefined) {
  const { reader, sharedMark } = useReader(group);
  // Starting from this phone's own mark would open a new listener for every message read.
  const { data = [] } = useFeed(
    group && sharedMark !== undefined
      ? unreadFeed(group.id, sharedMark)
      : undefined,
  );
  return data.filter(message => isUnreadBy(reader, message)).length;
}
