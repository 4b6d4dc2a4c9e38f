import { visitCollections } from './visits/records';
import { safetyCollections } from './safety/records';
import { reviewCollections } from './reviews/records';
import { premiumCollections } from './premium/records';
import { pollCollections } from './polls/records';
import { planCollections } from './plans/records';
import { pickCollections } from './picks/records';
import { notificationCollections } from './notifications/records';
import { glanceCollections } from './glance/records';
import { favouriteCollections } from './favourites/records';
import { billCollections } from './bills/records';
import { accountCollections } from './accounts/records';
import { chatCollections } from './chat/records';
import { collectionAt } from './core';
import { dinnerCollections } from './dinners/records';
import { groupCollections } from './groups/records';
import { placeCollections } from './places/records';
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
