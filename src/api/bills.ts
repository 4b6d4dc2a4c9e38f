import { collections, type Payment, type SplitKey } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { writeRecord } from './records';

export const splitFeed = ({ groupId, splitId }: SplitKey) =>
  recordFeed(collections.splits(groupId), splitId, { keep: true });

export const paymentsFeed = (key: SplitKey) =>
  listFeed(collections.payments(key), { confirmedOnly: true });

export const myOpenSplitsFeed = (userId: string) =>
  listFeed(collections.splits('*'), {
    everywhere: true,
    where: [['openFor', 'array-contains', userId]],
    orderBy: ['createdAt', 'desc'],
    pageSize: 5,
    keep: true,
  });

export const dinnerSplitsFeed = (groupId: string, dinnerId: string) =>
  listFeed(collections.splits(groupId), {
    where: [['dinnerId', '==', dinnerId]],
    pageSize: 1,
  });

export const paymentNamesFeed = (userId: string) =>
  recordFeed(collections.paymentNames(), userId, { keep: true });

export const markOwnShare = (
  backend: Backend,
  { userId, paid, ...key }: SplitKey & Omit<Payment, 'markedBy'>,
) =>
  writeRecord(backend, collections.payments(key), userId, {
    userId,
    paid,
    markedBy: userId,
  });
