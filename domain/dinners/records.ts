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
  /** Null while it has none, and while it is skipped. */
  placeId: string | null;
  /** A place voted for or picked for this one date, which its plan's does not replace. */
  ownPlaceId?: string | null;
  /** When each person said "On my way". */
  onTheWay: Record<string, number>;
  /** The server's copy of each member's own RSVP. */
  rsvps: Record<string, RsvpAnswer>;
  /** Skipped by hand, or dropped when its plan was moved or deleted. */
  isSkipped: boolean;
  /** The server's copy of the visits: who went, and what they said afterwards. */
  diners: Record<string, Diner>;
}

export const newDinner = (
  basics: Pick<Dinner, 'id' | 'groupId' | 'eventId' | 'mealAt'>,
): Dinner => ({
  ...basics,
  voteId: null,
  placeId: null,
  onTheWay: {},
  rsvps: {},
  isSkipped: false,
  diners: {},
});

export const dinnerCollections = {
  dinners: (groupId: string) =>
    collectionAt<Dinner>('groups', groupId, 'dinners'),
};
