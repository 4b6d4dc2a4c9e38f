import { collections, type PollKey, Refusal } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { problemFrom } from './problems';
import { writeRecord } from './records';

export const pollFeed = ({ groupId, pollId }: PollKey) =>
  recordFeed(collections.polls(groupId), pollId, { keep: true });

export const answersFeed = (key: PollKey) =>
  listFeed(collections.answers(key), { keep: true });

export async function sendAnswer(
  backend: Backend,
  key: PollKey,
  userId: string,
  option: number,
) {
  try {
    await writeRecord(backend, collections.answers(key), userId, {
      userId,
      option,
    });
  } catch (error) {
    // The rules give no reason. For someone who can see the poll, it is the close.
    throw problemFrom(error).reason === 'notAllowed'
      ? new Refusal('pollClosed')
      : error;
  }
}
