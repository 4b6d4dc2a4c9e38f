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

/** Only what other people wrote counts. */
export const isUnreadBy = (reader: Reader, message: Message) =>
  message.kind === 'text' &&
  message.senderId !== reader.userId &&
  message.createdAt > reader.readUpTo &&
  !isHiddenFrom(reader, message);
