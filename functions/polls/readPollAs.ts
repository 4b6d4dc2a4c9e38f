import type { Transaction } from 'firebase-admin/firestore';
import { pollKeeperId, Refusal, type PollKey } from '../../domain';
import { readIn } from '../core/readIn';
import type { Server } from '../core/server';
import { readGroupAs } from '../groups/readGroupAs';

export async function readPollAs(
  server: Server,
  { groupId, pollId }: PollKey,
  uid: string,
  tx?: Transaction,
) {
  const group = await readGroupAs(server, groupId, uid, tx);
  const ref = server.db.polls(groupId).doc(pollId);
  const poll = (await readIn(tx, ref)).data();
  if (!poll) {
    throw new Refusal('notFound');
  }
  return { ref, poll, isKeeper: pollKeeperId(poll, group) === uid };
}
