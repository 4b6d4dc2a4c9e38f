import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { News } from '../../domain';
import type { Server } from '../core/server';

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
    kind:
      news.type === 'onMyWay' || news.type === 'poll' ? news.type : 'system',
    body: '',
    news,
    createdAt: FieldValue.serverTimestamp(),
  });
}
