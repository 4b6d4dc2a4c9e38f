import { collections, type VoteKey } from '../../domain';
import { listFeed, recordFeed } from './feeds';

export const myOpenVotesFeed = (userId: string) =>
  listFeed(collections.votes('*'), {
    everywhere: true,
    where: [
      ['memberIds', 'array-contains', userId],
      ['status', '==', 'open'],
    ],
    keep: true,
  });

export const pastVotesFeed = (groupId: string) =>
  listFeed(collections.votes(groupId), {
    where: [['status', 'in', ['closed', 'settled']]],
    orderBy: ['createdAt', 'desc'],
    pageSize: 10,
    keep: true,
  });

export const voteFeed = ({ groupId, voteId }: VoteKey) =>
  recordFeed(collections.votes(groupId), voteId, { keep: true });

export const deckFeed = ({ groupId, voteId }: VoteKey) =>
  recordFeed(collections.decks(groupId), voteId, { keep: true });

export const ballotsFeed = (key: VoteKey) =>
  listFeed(collections.ballots(key), { confirmedOnly: true, keep: true });
