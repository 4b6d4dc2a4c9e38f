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
  ...voteCollections,
};

export type CollectionName = keyof typeof collections;
