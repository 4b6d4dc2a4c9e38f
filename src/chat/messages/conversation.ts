import { differenceBy } from 'es-toolkit';
import type { Message } from '../../../domain';
import type { Problem } from '../../api/problems';
import type { OutboxItem } from '../../store/outbox/outboxSlice';
import type { MessageParcel, Parcel } from '../../store/outbox/parcels';

export interface Post {
  message: Message;
  status: 'sent' | 'pending' | 'failed';
  problem?: Problem;
}

interface Holdings {
  /** What the feed has, newest first. */
  heard: Message[];
  justSent: MessageParcel[];
  outbox: OutboxItem[];
}

const idOf = ({ message }: Post) => message.id;

/** Each of a group's messages once, oldest first: the server's order, then what is still on this phone. */
export function conversationOf(
  groupId: string,
  userId: string,
  { heard, justSent, outbox }: Holdings,
): Post[] {
  const postsOf = (parcel: Parcel, progress: Omit<Post, 'message'>): Post[] =>
    parcel.kind === 'message' && parcel.groupId === groupId
      ? [
          {
            ...progress,
            message: {
              id: parcel.messageId,
              groupId,
              senderId: userId,
              kind: 'text',
              body: parcel.body,
              createdAt: parcel.writtenAt,
            },
          },
        ]
      : [];

  const stored = heard
    .map((message): Post => ({ message, status: 'sent' }))
    .reverse();
  const sent = justSent.flatMap(parcel => postsOf(parcel, { status: 'sent' }));
  const unsent = outbox.flatMap(({ parcel, problem }) =>
    postsOf(parcel, { status: problem ? 'failed' : 'pending', problem }),
  );
  return [
    // The feed shows a write as soon as it sets off.
    ...differenceBy(stored, unsent, idOf),
    ...differenceBy(sent, stored, idOf),
    ...unsent,
  ];
}
