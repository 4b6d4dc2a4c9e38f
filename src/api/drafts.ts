import { collections, type Draft } from '../../domain';
import type { Backend } from '../services';
import { recordFeed } from './feeds';
import { deleteRecord, writeRecord } from './records';

export const draftFeed = (userId: string, voteId: string) =>
  recordFeed(collections.drafts(userId), voteId);

export const saveDraft = (
  backend: Backend,
  userId: string,
  voteId: string,
  draft: Draft & { purgeAt: number },
) => writeRecord(backend, collections.drafts(userId), voteId, draft);

export const deleteDraft = (backend: Backend, userId: string, voteId: string) =>
  deleteRecord(backend, collections.drafts(userId), voteId);
