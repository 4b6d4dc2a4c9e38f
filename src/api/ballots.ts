import { serverTimestamp } from 'firebase/firestore';
import { type Choice, collections, Refusal, type VoteKey } from '../../domain';
import type { Backend } from '../services';
import { problemFrom } from './problems';
import { readRecord, writeRecord } from './records';

export interface CastBallot extends VoteKey {
  choice: Choice;
  castAt: number;
}

/** Safe to repeat. Resolves once the server holds this ballot or a later one of the same member's. */
export async function sendBallot(
  backend: Backend,
  userId: string,
  { groupId, voteId, choice, castAt }: CastBallot,
) {
  const ballots = collections.ballots({ groupId, voteId });
  try {
    await writeRecord(backend, ballots, userId, {
      ...choice,
      voteId,
      userId,
      castAt,
      submittedAt: serverTimestamp(),
    });
  } catch (error) {
    if (problemFrom(error).reason !== 'notAllowed') {
      throw error;
    }
    // The rules give no reason. An ex-member cannot read this either; for a member, it is the close unless the ballot is there.
    const stored = await readRecord(backend, ballots, userId);
    if (!stored || stored.castAt < castAt) {
      throw new Refusal('voteClosed');
    }
  }
}
