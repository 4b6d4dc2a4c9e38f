import { serverTimestamp } from 'firebase/firestore';
import { collections, countedKinds, type ReadMark } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { deleteRecord, writeRecord, writeRecordOnce } from './records';

export const CHAT_PAGE_SIZE = 50;

/** A badge reads "99+" from here on. */
const MOST_UNREAD_COUNTED = 100;

/** Newest first. */
export const messagesFeed = (groupId: string) =>
  listFeed(collections.messages(groupId), {
    orderBy: ['createdAt', 'desc'],
    pageSize: CHAT_PAGE_SIZE,
    keep: true,
  });

/** Home holds this for each group it shows, so it leaves out a vote's news, which would cost each member more reads. */
export const unreadFeed = (groupId: string, readUpTo: number) =>
  listFeed(collections.messages(groupId), {
    where: [['kind', 'in', countedKinds]],
    stampedAfter: ['createdAt', readUpTo],
    orderBy: ['createdAt', 'desc'],
    pageSize: MOST_UNREAD_COUNTED,
  });

/** Not kept: the phone has a mark of its own. */
export const readMarkFeed = (userId: string, groupId: string) =>
  recordFeed(collections.readMarks(userId), groupId);

export const saveReadMark = (
  backend: Backend,
  userId: string,
  mark: ReadMark,
) => writeRecord(backend, collections.readMarks(userId), mark.id, mark);

interface MessageKey {
  groupId: string;
  messageId: string;
}

/** Safe to repeat. Resolves once the server holds the message. */
export const sendMessage = (
  backend: Backend,
  userId: string,
  { groupId, messageId, body }: MessageKey & { body: string },
) =>
  writeRecordOnce(
    backend,
    collections.messages(groupId),
    messageId,
    {
      id: messageId,
      groupId,
      senderId: userId,
      kind: 'text',
      body,
      createdAt: serverTimestamp(),
    },
    { refusal: 'messageRefused' },
  );

export const deleteMessage = (
  backend: Backend,
  { groupId, messageId }: MessageKey,
) => deleteRecord(backend, collections.messages(groupId), messageId);
