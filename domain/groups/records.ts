import type { Face } from '../accounts/records';
import type { Filter } from '../ballot/filters';
import { collectionAt } from '../core';
import type { VoteMode } from '../votes/records';

export const groupTypes = ['custom', 'date', 'family'] as const;

export type GroupType = (typeof groupTypes)[number];

export interface Member extends Face {
  joinedAt: number;
  /** A copy of the account's, since one member's Premium opens the group's insights. */
  premiumUntil?: number | null;
}

export interface Group {
  id: string;
  name: string;
  type: GroupType;
  ownerId: string;
  /** In the order they joined. */
  memberIds: string[];
  members: Record<string, Member>;
  inviteCode: string;
  inviteExpires: number;
  groupPremiumUntil: number | null;
  groupPremiumPayerId: string | null;
  /** What New vote opens with: the last vote's choices, or the defaults of the group's type. */
  lastFilters: Filter;
  lastMode: VoteMode;
  /** The last three, newest first. */
  recentWinners: { voteId: string; placeId: string; mealAt: number }[];
  createdAt: number;
  /** Stamped by Firestore at each change. An older group has none until its next. */
  updatedAt?: number;
}

export const groupCollections = {
  groups: () => collectionAt<Group>('groups'),
  /** Groups whose contents may still be there. Each has its group's id. */
  deletedGroups: () => collectionAt<{ deletedAt: number }>('deletedGroups'),
};
