import { z } from 'zod';
import type { BallotCard, BallotFailure } from '../ballot/card';
import type { Filter } from '../ballot/filters';
import { collectionAt, idSchema } from '../core';
import type { Point } from '../places/records';

export const voteKeySchema = z.object({ groupId: idSchema, voteId: idSchema });

export type VoteKey = z.infer<typeof voteKeySchema>;

export const voteModes = ['swipe', 'rank'] as const;

export type VoteMode = (typeof voteModes)[number];

export interface Standing {
  placeId: string;
  /** Swipe: the share of ballots that said yes. Rank: Borda points. */
  score: number;
}

export type TieBreak = 'rating' | 'distance' | 'order';

export interface VoteResult {
  /** Winner by the count first. A draw or a switch changes `winnerPlaceId`, not this order. */
  standings: Standing[];
  /** Ballots that scored: those who sat out are not among them. */
  ballotCount: number;
  /** What parted the top two, when their scores were level. */
  tieBreak: TieBreak | null;
  closedBy: 'deadline' | 'everyone' | 'starter';
  closedAt: number;
}

export interface Draw {
  candidates: string[];
  placeId: string;
  calledBy: string;
  drawnAt: number;
}

export interface Vote {
  id: string;
  groupId: string;
  /** The meal that this vote decides. */
  dinnerId: string;
  eventId: string | null;
  starterId: string;
  /** The group's members, kept in step until the close, so that one query finds a person's open votes. */
  memberIds: string[];
  mode: VoteMode;
  filters: Filter;
  mealAt: number;
  deadline: number;
  status: 'building' | 'open' | 'closed' | 'settled' | 'failed';
  placeIds: string[];
  widenedToKm: number | null;
  failure: BallotFailure | null;
  result: VoteResult | null;
  draw: Draw | null;
  winnerPlaceId: string | null;
  /** Winners that had no table, in the order they were given up. */
  passedOver: string[];
  /** The one reminder that a member may send to those who have not voted. */
  nudge?: { by: string; at: number };
  createdAt: number;
}

/** Google's content and the search centre, frozen when the vote opens and expired after it. */
export interface Deck {
  center: Point;
  cards: BallotCard[];
  purgeAt: number;
}

export const choiceSchema = z.union([
  z.strictObject({ swipes: z.record(idSchema, z.boolean()) }),
  z.strictObject({ ranking: z.array(idSchema) }),
  z.strictObject({ satOut: z.literal(true) }),
]);

export type Choice = z.infer<typeof choiceSchema>;

export type Ballot = Choice & {
  voteId: string;
  userId: string;
  /** When the member finished it. A ballot that waited in an outbox never replaces a later one. */
  castAt: number;
  submittedAt: number;
};

/** An unfinished ballot. */
export interface Draft {
  groupId: string;
  swipes: Record<string, boolean>;
  ranking: string[];
  updatedAt: number;
}

export const voteCollections = {
  votes: (groupId: string) => collectionAt<Vote>('groups', groupId, 'votes'),
  /** A vote's deck has the vote's id. */
  decks: (groupId: string) => collectionAt<Deck>('groups', groupId, 'decks'),
  ballots: ({ groupId, voteId }: VoteKey) =>
    collectionAt<Ballot>('groups', groupId, 'votes', voteId, 'ballots'),
  /** A draft has its vote's id. */
  drafts: (userId: string) =>
    collectionAt<Draft & { purgeAt: number }>('users', userId, 'drafts'),
};
