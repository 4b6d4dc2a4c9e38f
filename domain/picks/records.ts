import { collectionAt } from '../core';
import type { Cuisine } from '../places/cuisines';
import type { Point } from '../places/records';
import type { VoteMode } from '../votes/records';

/** What a taste is made of: our cuisines, and the four prices. */
export type Trait = Cuisine | `price${number}`;

interface TraitTally {
  cards: number;
  /** Summed over those cards, each from -1 to 1. */
  liking: number;
  /** One of them got a yes, or was ranked first. */
  isBacked: boolean;
}

export interface VoterLesson {
  likingByPlace: Record<string, number>;
  tallies: Partial<Record<Trait, TraitTally>>;
}

/** What a closed vote showed of its voters' tastes. It says nothing about any place, so it may outlive the cards. */
export interface Lesson {
  at: number;
  mode: VoteMode;
  voterIds: string[];
  voters: Record<string, VoterLesson>;
}

/** The ids that one search found, so that asking again does not search again. */
export interface Shortlist {
  center: Point;
  cuisines: Cuisine[];
  placeIds: string[];
  purgeAt: number;
}

/** Every "Not for me" of one person, newest first. */
export interface Dismissals {
  places: { placeId: string; at: number }[];
}

export const pickCollections = {
  /** A lesson has its vote's id. */
  lessons: (groupId: string) =>
    collectionAt<Lesson>('groups', groupId, 'lessons'),
  /** How far a chore has come. */
  cursors: () => collectionAt<{ reached: number }>('cursors'),
  shortlists: (userId: string) =>
    collectionAt<Shortlist>('users', userId, 'shortlists'),
  /** Each has its user's id. */
  dismissals: () => collectionAt<Dismissals>('dismissals'),
};
