import { collectionAt } from '../core';
import type { Diner } from '../visits/records';

export type RsvpAnswer = 'going' | 'maybe' | 'notGoing';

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
  /** The server's copy of each member's own RSVP. */
  rsvps: Record<string, RsvpAnswer>;
  isSkipped: boolean;
  /** The server's copy of the visits: who went, and what they said afterwards. */
  diners: Record<string, Diner>;
}

export const dinnerCollections = {
  dinners: (groupId: string) =>
    collectionAt<Dinner>('groups', groupId, 'dinners'),
};
