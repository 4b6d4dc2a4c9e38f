import { accountCollections } from './accounts/records';
import { billCollections } from './bills/records';
import { chatCollections } from './chat/records';
import { collectionAt } from './core';
import { dinnerCollections } from './dinners/records';
import { favouriteCollections } from './favourites/records';
import { glanceCollections } from './glance/records';
import { groupCollections } from './groups/records';
import { notificationCollections } from './notifications/records';
import { pickCollections } from './picks/records';
import { placeCollections } from './places/records';
import { planCollections } from './plans/records';
import { pollCollections } from './polls/records';
import { premiumCollections } from './premium/records';
import { reviewCollections } from './reviews/records';
import { safetyCollections } from './safety/records';
import { visitCollections } from './visits/records';
import { voteCollections } from './votes/records';

/** Every Firestore collection. */
export const collections = {
  rateLimits: () =>
    collectionAt<{ count: number; purgeAt: number }>('rateLimits'),
  ...accountCollections,
  ...chatCollections,
  ...dinnerCollections,
  ...groupCollections,
  ...placeCollections,
  ...billCollections,
  ...favouriteCollections,
  ...glanceCollections,
  ...notificationCollections,
  ...pickCollections,
  ...planCollections,
  ...pollCollections,
  ...premiumCollections,
  ...reviewCollections,
  ...safetyCollections,
  ...visitCollections,
  ...voteCollections,
};

export type CollectionName = keyof typeof collections;
