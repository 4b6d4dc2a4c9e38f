import { serverTimestamp } from 'firebase/firestore';
import { collections, type Choice, type VoteKey } from '../../domain';
import type { Backend } from '../services';
import { writeRecordOnce } from './records';

interface CastBallot extends VoteKey {
  choice: Choice;
  castAt: number;
}

/** Safe to repeat. Resolves once the server holds this ballot or a later one of the same member's. */
export const sendBallot = (
  backend: Backend,
  userId: string,
  { groupId, voteId, choice, castAt }: CastBallot,
) =>
  writeRecordOnce(
    backend,
    collections.ballots({ groupId, voteId }),
    userId,
    { ...choice, voteId, userId, castAt, submittedAt: serverTimestamp() },
    { isDone: stored => stored.castAt >= castAt, refusal: 'voteClosed' },
  );
