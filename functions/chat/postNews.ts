import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { News } from '../../domain';
import type { Server } from '../core/server';

const ownKinds = ['poll', 'plan', 'bill', 'onMyWay'] as const;

/** Tells the group's chat what happened, in the transaction that made it happen. */
export function postNews(
  { db }: Server,
  tx: Transaction,
  groupId: string,
  senderId: string | null,
  news: News,
) {
  const ref = db.messages(groupId).doc();
  tx.create(ref, {
    id: ref.id,
    groupId,
    senderId,
    kind: ownKinds.find(kind => kind === news.type) ?? 'system',
    body: '',
    news,
    createdAt: FieldValue.serverTimestamp(),
  });
}
