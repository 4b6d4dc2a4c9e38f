import type { Group, Reader } from '../../../domain';
import { readMarkFeed } from '../../api/chat';
import { useBlockedIds } from '../../safety';
import { useAppSelector, useFeed, useUserId } from '../../store';

/** Me, as a reader of this group's chat. Until my other phones' mark is known, everything counts as read. */
export function useReader(group: Group | null | undefined): Reader {
  const userId = useUserId();
  const blockedIds = useBlockedIds();
  const shared = useFeed(
    group ? readMarkFeed(userId, group.id) : undefined,
  ).data;
  const onThisPhone = useAppSelector(
    state => group && state.readMarks.readUpTo[group.id],
  );
  const readUpTo =
    group && shared !== undefined
      ? Math.max(
          onThisPhone ?? 0,
          shared?.readUpTo ?? 0,
          group.members[userId]?.joinedAt ?? 0,
        )
      : Infinity;
  return { userId, blockedIds, readUpTo };
}
