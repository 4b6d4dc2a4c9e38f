import { collections } from '../../domain';
import { listFeed } from './feeds';

export const myEntitlementsFeed = (userId: string) =>
  listFeed(collections.entitlements(), {
    where: [['userId', '==', userId]],
    keep: true,
  });
