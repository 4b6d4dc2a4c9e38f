import moment from 'moment';
import {
  isHiddenFrom,
  isUnreadBy,
  MINUTE,
  type Message,
  type Reader,
} from '../../../domain';
import type { Post } from './conversation';

/** A pause after which the same person's next message gets a name and a time again. */
const RUN_GAP = 5 * MINUTE;

export interface Line extends Post {
  opensDay: boolean;
  opensUnread: boolean;
  /** A run is one person's messages in quick succession. */
  opensRun: boolean;
  closesRun: boolean;
  /** Those who joined straight after this joiner, and share the line. */
  laterJoins?: Message[];
}

/** What the reader sees of the posts, oldest first, with the dividers and runs between them. */
export function timelineOf(posts: Post[], reader: Reader): Line[] {
  const shown = posts.filter(({ message }) => !isHiddenFrom(reader, message));
  const firstUnread = shown.find(({ message }) => isUnreadBy(reader, message));
  const lines: Line[] = [];
  // Days only move forward: a message that has waited since yesterday still comes last.
  let dayEnd = -Infinity;

  for (const post of shown) {
    const { createdAt } = post.message;
    const opensDay = createdAt >= dayEnd;
    if (opensDay) {
      dayEnd = moment(createdAt).add(1, 'day').startOf('day').valueOf();
    }
    const opensUnread = post === firstUnread;
    const before = lines.at(-1);
    if (before && !opensDay && isJoin(before) && isJoin(post)) {
      (before.laterJoins ??= []).push(post.message);
      continue;
    }
    const opensRun =
      !before || opensDay || opensUnread || !isSameRun(before, post);
    if (before) {
      before.closesRun = opensRun;
    }
    lines.push({ ...post, opensDay, opensUnread, opensRun, closesRun: true });
  }
  return lines;
}

const isJoin = ({ message }: Post) => message.news?.type === 'joined';

function isSameRun(before: Post, after: Post) {
  return (
    before.message.kind === 'text' &&
    after.message.kind === 'text' &&
    before.message.senderId === after.message.senderId &&
    after.message.createdAt - before.message.createdAt < RUN_GAP
  );
}
