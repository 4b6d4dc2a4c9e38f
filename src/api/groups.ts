import { collections } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { changeRecord } from './records';

export const myGroupsFeed = (userId: string) =>
  listFeed(collections.groups(), {
    where: [['memberIds', 'array-contains', userId]],
    keep: true,
  });

export const groupFeed = (groupId: string) =>
  recordFeed(collections.groups(), groupId, { keep: true });

export const renameGroup = (backend: Backend, groupId: string, name: string) =>
  changeRecord(backend, collections.groups(), groupId, { name });
