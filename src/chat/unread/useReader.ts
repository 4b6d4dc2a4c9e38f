import type { Group, Reader } from '../../../domain';
import { readMarkFeed } from '../../api/chat';
import { useBlockedIds } from '../../safety';
import { useAppSelector, useFeed, useUserId } from '../../store';

/** Me, as a reader of this group's chat. While my other phones' mark is loading, everything counts as read. */
export function useReader(group: Group | null | undefined): Reader {
  const userId = useUserId();
  const blockedIds = useBlockedIds();
  const shared = useFeed(group ? readMarkFeed(userId, group.id) : undefined);
  const onThisPhone = useAppSelector(
    state => group && state.readMarks.readUpTo[group.id],
  );
  const readUpTo =
    group && shared.status !== 'loading'
      ? Math.max(
          onThisPhone ?? 0,
          shared.data?.readUpTo ?? 0,
          group.members[userId]?.joinedAt ?? 0,
        )
      : Infinity;
  return { userId, blockedIds, readUpTo };
}
