import { chunk, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import type { Server } from '../../functions/core/server';

type Said = { senderId: string | null; body: string; at: number };

/** Writes a chat's past, which no phone could: the rules stamp a message with the present. */
export async function storeMessages(
  { db }: Pick<Server, 'db'>,
  groupId: string,
  messages: Said[],
) {
  const chat = db.messages(groupId).withConverter(null);
  for (const some of chunk(messages, 500)) {
    const batch = db.firestore.batch();
    for (const { at, ...message } of some) {
      batch.create(chat.doc(), {
        ...message,
        groupId,
        kind: 'text',
        createdAt: Timestamp.fromMillis(at),
      });
    }
    await batch.commit();
  }
}

export const numberedBody = (number: number) =>
  `Message ${String(number).padStart(5, '0')}`;

/** Messages 1 to `count`, so close together that they all fall between what was there and whatever is sent next. */
export function numberedMessages(senderId: string, count: number): Said[] {
  const start = Date.now();
  return range(1, count + 1).map(number => ({
    senderId,
    body: numberedBody(number),
    at: start + number / 100,
  }));
}
