import { collectionAt } from '../core';
import type { ReportReason, ReportSubject } from './requests';

/** Somebody whose words this person does not want to see. It has the blocked person's id. */
export interface Block {
  id: string;
  /** The id again, as a field, so that deleting that account finds every copy of its name. */
  blockedId: string;
  /** A reviewer may share no group with the blocker, so the name cannot be looked up later. */
  name: string;
  blockedAt: number;
}

export interface Report {
  id: string;
  reporterId: string;
  authorId: string | null;
  subject: ReportSubject;
  reason: ReportReason;
  /** The words as they stood, since their author can delete them. */
  text: string;
  createdAt: number;
  purgeAt: number;
}

export const safetyCollections = {
  blocks: (userId: string) => collectionAt<Block>('users', userId, 'blocks'),
  reports: () => collectionAt<Report>('reports'),
};
