import { serverTimestamp } from 'firebase/firestore';
import { collections, type Person } from '../../domain';
import type { Backend } from '../services';
import { listFeed } from './feeds';
import { deleteRecord, writeRecordOnce } from './records';

export const blocksFeed = (userId: string) =>
  listFeed(collections.blocks(userId), {
    orderBy: ['blockedAt', 'desc'],
    keep: true,
  });

export const blockPerson = (
  backend: Backend,
  userId: string,
  { id, name }: Pick<Person, 'id' | 'name'>,
) =>
  writeRecordOnce(backend, collections.blocks(userId), id, {
    id,
    blockedId: id,
    name,
    blockedAt: serverTimestamp(),
  });

export const unblockPerson = (
  backend: Backend,
  userId: string,
  blockedId: string,
) => deleteRecord(backend, collections.blocks(userId), blockedId);
