import {
  aboutMessage,
  aboutVoteStart,
  aboutWinner,
  isTakingBallots,
  type Message,
  type News,
} from '../../domain';
import type { Server } from '../core/server';
import { whenWritten } from '../core/triggers';
import { announce } from './announce';
import { readSubject } from './readSubject';

/** A trigger can come late, when its vote has closed or has another winner. */
async function describeVoteNews(
  server: Server,
  { groupId, senderId }: Message,
  news: Extract<News, { type: 'voteStarted' | 'winner' }>,
) {
  const vote = (await server.db.votes(groupId).doc(news.voteId).get()).data();
  const subject = vote && (await readSubject(server, vote));
  if (!subject) {
    return undefined;
  }
  if (news.type === 'voteStarted') {
    return isTakingBallots(vote, server.now())
      ? aboutVoteStart(subject)
      : undefined;
  }
  return vote.winnerPlaceId === news.placeId
    ? aboutWinner(subject, news.placeId, senderId)
    : undefined;
}

async function describe(server: Server, message: Message) {
  const { db } = server;
  const { groupId, news } = message;
  if (news?.type === 'voteStarted' || news?.type === 'winner') {
    return describeVoteNews(server, message, news);
  }
  const group = (await db.groups().doc(groupId).get()).data();
  const debtorIds =
    news?.type === 'bill'
      ? ((await db.splits(groupId).doc(news.splitId).get()).data()?.debtorIds ??
        [])
      : undefined;
  return group && aboutMessage(group, message, debtorIds);
}

/** Nearly everything worth a notification is in the chat, as a message or as news. */
export const announceMessage = whenWritten<Message>()(
  'announceMessage',
  'groups/{groupId}/messages/{messageId}',
  async (server, { before, after }) => {
    if (server.sendPush && after && !before && after.news?.type !== 'joined') {
      await announce(server, await describe(server, after));
    }
  },
);
