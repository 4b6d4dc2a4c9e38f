import { collectionAt } from '../core';

export const followUps = ['none', 'placeVote', 'plan'] as const;

export type FollowUp = (typeof followUps)[number];

export interface PollKey {
  groupId: string;
  pollId: string;
}

/** The index of the option that each voter chose. */
export type PollVotes = Record<string, number>;

export interface Poll {
  id: string;
  groupId: string;
  creatorId: string;
  question: string;
  options: string[];
  deadline: number;
  followUp: FollowUp;
  status: 'open' | 'closed';
  /** Empty until the close, which copies the answers here. */
  votes: PollVotes;
  /** Null while open, when nobody answered, and until a tie is broken. */
  winner: number | null;
  createdAt: number;
}

/** Its id is the voter's. */
export interface PollAnswer {
  userId: string;
  option: number;
}

export const pollCollections = {
  polls: (groupId: string) => collectionAt<Poll>('groups', groupId, 'polls'),
  answers: ({ groupId, pollId }: PollKey) =>
    collectionAt<PollAnswer>('groups', groupId, 'polls', pollId, 'answers'),
};
