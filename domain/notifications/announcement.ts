import type { SwipeAnswer } from '../glance/contract';
import type { NotificationSettings, Topic } from './records';

/** One notification, already in words. */
export interface Note {
  /** Names the event. The server and the phone make the same one, which is how it shows once. */
  id: string;
  title: string;
  body: string;
  link: string;
  /** The card that its Yes and No answer. */
  card?: Omit<SwipeAnswer, 'isYes'>;
}

/** A note on its way to one person. */
export interface PushMessage extends Note {
  userId: string;
}

/** A note and whom it is for. */
export interface Announcement {
  note: Note;
  topic: Topic;
  groupId: string;
  /** Whose doing it is. */
  actorId: string | null;
  memberIds: string[];
}

/** One whose time is known in advance. */
export interface Reminder extends Announcement {
  at: number;
}

export const audienceOf = ({ memberIds, actorId }: Announcement) =>
  memberIds.filter(id => id !== actorId);

export const isWanted = (
  { topic, groupId }: Pick<Announcement, 'topic' | 'groupId'>,
  { topicsOff, mutedGroupIds }: NotificationSettings,
) => !topicsOff.includes(topic) && !mutedGroupIds.includes(groupId);

const personalTopics: Topic[] = ['chat', 'reminders', 'onMyWay'];

/** Blocking this person silences it. Their votes, plans and bills are the group's business, and still arrive. */
export const speakerOf = ({ topic, actorId }: Announcement) =>
  personalTopics.includes(topic) ? actorId : null;
