import type { Group, Reader } from '../../../domain';
import { readMarksFeed } from '../../api/chat';
import { useBlockedIds } from '../../safety';
import { useAppSelector, useFeed, useUserId } from '../../store';

/** Me, as a reader of this group's chat. What was said before I joined counts as read. */
export function useReader(group: Group | null | undefined) {
  const userId = useUserId();
  const blockedIds = useBlockedIds();
  const marks = useFeed(readMarksFeed(userId)).data;
  const onThisPhone = useAppSelector(
    state => group && state.readMarks.readUpTo[group.id],
  );
  const onServer =
    marks &&
    Math.max(
      marks.find(({ id }) => id === group?.id)?.readUpTo ?? 0,
      group?.members[userId]?.joinedAt ?? 0,
    );
  const reader: Reader = {
    userId,
    blockedIds,
    readUpTo: Math.max(onServer ?? Infinity, onThisPhone ?? 0),
  };
  return {
    reader,
    /** The mark that all my phones share. Until it is known, nothing counts as unread. */
    sharedMark: onServer,
  };
}
