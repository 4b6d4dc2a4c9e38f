import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { isUnreadBy, type Group } from '../../domain';
import { messagesFeed } from '../api/chat';
import { useAnnouncement } from '../components';
import { useBlocks } from '../safety';
import { useAppSelector, useFeed, useIsLive, type FeedSource } from '../store';
import { conversationOf } from './messages/conversation';
import { timelineOf, type Line } from './messages/timeline';
import { senderOf } from './senderOf';
import { useMarkRead } from './unread/useMarkRead';
import { useReader } from './unread/useReader';

/** The chat's lines, newest first. Having them on screen marks them read. */
export function useChat(group: Group) {
  const groupId = group.id;
  const history = useFeed(messagesFeed(groupId));
  const isLive = useIsLive(messagesFeed(groupId));
  const outbox = useAppSelector(state => state.outbox.items);
  const justSent = useAppSelector(state => state.justSent.parcels);
  const awaitsBlocks = useBlocks().status === 'loading';
  const reader = useReader(group);
  const { userId, blockedIds } = reader;
  const heard = history.data;
  const unread = heard?.find(message => isUnreadBy(reader, message));

  // "New messages" marks what was waiting when the chat opened, and stays put while I read.
  const [newAfter, setNewAfter] = useState<number>();
  const isMarkKnown = Number.isFinite(reader.readUpTo);
  if (isLive && isMarkKnown && newAfter === undefined) {
    setNewAfter(unread ? reader.readUpTo : Infinity);
  }
  const arrival =
    unread &&
    `${senderOf(group, unread).name}: ${unread.body || `a new ${unread.kind}`}`;
  useAnnouncement(useIsFocused() ? arrival : undefined);
  useMarkRead(groupId, isMarkKnown ? heard : undefined);

  const timeline = useMemo(
    () =>
      timelineOf(
        conversationOf(groupId, userId, {
          heard: heard ?? [],
          justSent,
          outbox,
        }),
        { userId, blockedIds, readUpTo: newAfter ?? Infinity },
      ).reverse(),
    [blockedIds, groupId, heard, justSent, newAfter, outbox, userId],
  );

  const lines: FeedSource<Line[]> = awaitsBlocks
    ? { ...history, data: undefined, status: 'loading' }
    : { ...history, data: heard || timeline.length > 0 ? timeline : undefined };
  return { lines, history };
}
