import { serverTimestamp } from 'firebase/firestore';
import {
  collections,
  SECOND,
  type DeviceToken,
  type Message,
  type NotificationSettings,
  type VoteKey,
} from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed, type Feed } from './feeds';
import { writeRecord } from './records';

export const notificationSettingsFeed = (userId: string) =>
  recordFeed(collections.notificationSettings(userId), userId, { keep: true });

/** The news that no listener of Home's brings. It leaves out a vote's, which those do. */
export const freshNewsFeed = (
  groupId: string,
  since: number,
): Feed<Message[]> =>
  listFeed<Message & { 'news.type'?: string }>(collections.messages(groupId), {
    where: [['news.type', 'in', ['onMyWay', 'plan', 'poll', 'bill']]],
    stampedAfter: ['createdAt', since],
    orderBy: ['createdAt', 'desc'],
    pageSize: 5,
  });

export const saveNotificationSettings = (
  backend: Backend,
  userId: string,
  settings: NotificationSettings,
) =>
  writeRecord(
    backend,
    collections.notificationSettings(userId),
    userId,
    settings,
  );

export async function saveDeviceToken(
  backend: Backend,
  token: Omit<DeviceToken, 'signedInAt' | 'updatedAt'>,
) {
  const signIn = await backend.auth.currentUser?.getIdTokenResult();
  await writeRecord(backend, collections.deviceTokens(token.userId), token.id, {
    ...token,
    signedInAt: Number(signIn?.claims.auth_time) * SECOND,
    updatedAt: serverTimestamp(),
  });
}

/** My own ballot, which may come from a widget or another phone. */
export const ownBallotFeed = (key: VoteKey, userId: string) =>
  recordFeed(collections.ballots(key), userId, { keep: true });
