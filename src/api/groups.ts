import { collections } from '../../domain';
import { listFeed, recordFeed } from './feeds';

export const myGroupsFeed = (userId: string) =>
  listFeed(collections.groups(), {
    where: [['memberIds', 'array-contains', userId]],
    keep: true,
  });

export const groupFeed = (groupId: string) =>
  recordFeed(collections.groups(), groupId, { keep: true });
