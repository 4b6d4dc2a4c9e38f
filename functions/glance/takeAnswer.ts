import { FieldValue } from 'firebase-admin/firestore';
import {
  answerFits,
  choiceFrom,
  draftAfter,
  isTakingBallots,
  Refusal,
  type GlanceAnswer,
} from '../../domain';
import type { Server } from '../core/server';

/**
 * Adds an answer to the member's draft, and casts the draft if that finishes it. No rule guards this
 * write, so it reads the vote in its own transaction: a close either counts the ballot or refuses it.
 */
export const takeAnswer = (
  { db, now }: Server,
  userId: string,
  answer: GlanceAnswer,
) =>
  db.transaction(async tx => {
    const { groupId, voteId } = answer;
    const vote = (await tx.get(db.votes(groupId).doc(voteId))).data();
    // An open vote's members change with the group's. To a stranger every vote looks alike.
    if (!vote?.memberIds.includes(userId)) {
      throw new Refusal('notFound');
    }
    if (!isTakingBallots(vote, now())) {
      throw new Refusal('voteClosed');
    }
    if (!answerFits(vote, answer)) {
      throw new Refusal('badRequest');
    }

    const [kept, cast] = await Promise.all([
      tx.get(db.drafts(userId).doc(voteId)),
      tx.get(db.ballots(answer).doc(userId)),
    ]);
    const mine = { draft: kept.data(), ballot: cast.data() };
    const draft = draftAfter(vote, mine, answer, now());
    if (!draft) {
      return;
    }
    const choice = choiceFrom(vote, draft);
    if (choice) {
      tx.delete(kept.ref).set(cast.ref, {
        ...choice,
        voteId,
        userId,
        castAt: draft.updatedAt,
        submittedAt: FieldValue.serverTimestamp(),
      });
    } else {
      tx.set(kept.ref, { ...draft, purgeAt: vote.deadline });
    }
  });
