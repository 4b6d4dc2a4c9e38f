import type { Message } from './records';

export interface Reader {
  userId: string;
  blockedIds: ReadonlySet<string | null>;
  /** The server's time of the last message that they saw. */
  readUpTo: number;
}

/** A block hides what somebody writes. What they do in the group, such as starting a vote, still shows. */
export const isHiddenFrom = ({ blockedIds }: Reader, message: Message) =>
  message.kind === 'text' && blockedIds.has(message.senderId);

/** What people write or ask of the group. A vote has its own card on Home. */
export const countedKinds: Message['kind'][] = ['text', 'poll', 'plan', 'bill'];

export const isUnreadBy = (reader: Reader, message: Message) =>
  countedKinds.includes(message.kind) &&
  message.senderId !== reader.userId &&
  message.createdAt > reader.readUpTo &&
  !isHiddenFrom(reader, message);
