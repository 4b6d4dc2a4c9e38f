import { collectionAt } from '../core';

/** Something that happened in a group. It holds ids, never names. */
export type News =
  | { type: 'joined' }
  | { type: 'plan'; eventId: string }
  | { type: 'poll'; pollId: string }
  | { type: 'bill'; splitId: string }
  | { type: 'voteStarted'; voteId: string }
  | {
      type: 'winner';
      voteId: string;
      placeId: string;
      how: 'count' | 'draw' | 'runnerUp';
    }
  | {
      type: 'onMyWay';
      dinnerId: string;
      voteId: string | null;
      placeId: string;
    };

export interface Message {
  id: string;
  groupId: string;
  /** Who wrote it, or whose doing the news is. Null when it is nobody's. */
  senderId: string | null;
  kind: 'text' | 'poll' | 'plan' | 'bill' | 'onMyWay' | 'system';
  /** Empty unless the kind is `text`. */
  body: string;
  news?: News;
  createdAt: number;
}

/** How far somebody has read a group's chat. It has the group's id. */
export interface ReadMark {
  id: string;
  readUpTo: number;
}

export const chatCollections = {
  readMarks: (userId: string) =>
    collectionAt<ReadMark>('users', userId, 'readMarks'),
  messages: (groupId: string) =>
    collectionAt<Message>('groups', groupId, 'messages'),
};
