import { collections, type Tastes } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { changeRecord, writeRecord } from './records';

export const profileFeed = (userId: string) =>
  recordFeed(collections.users(), userId, { keep: true });

export const preferencesFeed = (userId: string) =>
  recordFeed(collections.preferences(), userId, { keep: true });

export const devicesFeed = (userId: string) =>
  listFeed(collections.devices(userId), {
    orderBy: ['lastSeenAt', 'desc'],
    keep: true,
  });

export const saveName = (
  backend: Backend,
  userId: string,
  displayName: string,
) => changeRecord(backend, collections.users(), userId, { displayName });

export const saveTastes = (backend: Backend, userId: string, tastes: Tastes) =>
  writeRecord(backend, collections.preferences(), userId, {
    ...tastes,
    userId,
  });

/** Having preferences is what ends onboarding, so they are written last. */
export async function saveIntroduction(
  backend: Backend,
  userId: string,
  { displayName, ...tastes }: Tastes & { displayName: string },
) {
  await saveName(backend, userId, displayName);
  await saveTastes(backend, userId, tastes);
}
