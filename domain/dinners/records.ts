import { collectionAt } from '../core';

/** One meal of a group, planned or not. An unplanned one has its vote's id. */
export interface Dinner {
  id: string;
  groupId: string;
  mealAt: number;
  eventId: string | null;
  voteId: string | null;
  placeId: string | null;
  /** When each person said "On my way". */
  onTheWay: Record<string, number>;
}

export const dinnerCollections = {
  dinners: (groupId: string) =>
    collectionAt<Dinner>('groups', groupId, 'dinners'),
};
