import { personIn, type Group, type Message } from '../../domain';

/** A deleted account's messages have no sender, and read as a former member's. */
export const senderOf = (group: Group, { senderId }: Message) =>
  personIn(group, senderId ?? '');
