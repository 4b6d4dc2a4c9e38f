import { collections } from '../../domain';
import { listFeed, recordFeed } from './feeds';

export const myGroupsFeed = (userId: string) =>
  listFeed(collections.groups(), {
    where: [['memberIds', 'array-contains', userId]],
    keep: true,
    gone: { ...collections.users(), id: userId, field: 'formerGroupIds' },
  });

export const groupFeed = (groupId: string) =>
  recordFeed(collections.groups(), groupId, { keep: true });
