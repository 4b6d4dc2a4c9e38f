import { collections, type PollKey } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { writeRecordOnce } from './records';

export const pollFeed = ({ groupId, pollId }: PollKey) =>
  recordFeed(collections.polls(groupId), pollId, { keep: true });

export const answersFeed = (key: PollKey) =>
  listFeed(collections.answers(key), { keep: true });

export const sendAnswer = (
  backend: Backend,
  key: PollKey,
  userId: string,
  option: number,
) =>
  writeRecordOnce(
    backend,
    collections.answers(key),
    userId,
    { userId, option },
    { isDone: stored => stored.option === option, refusal: 'pollClosed' },
  );
