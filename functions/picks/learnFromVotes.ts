import { lessonFrom, MINUTE, PLACE_LIFETIME, type Vote } from '../../domain';
import { recordsOf } from '../core/database';
import type { Chore } from '../core/feature';
import type { Server } from '../core/server';

/** A close is stamped before it commits, so the cursor keeps this far behind. */
export const LEARN_AFTER = 2 * MINUTE;

/** A backlog is worked off over several sweeps, so that none runs out of time and starts again. */
export const VOTES_PER_SWEEP = 200;

export async function learnFromVote(
  { db }: Server,
  { id: voteId, groupId, mode, result }: Vote,
) {
  if (!result?.ballotCount) {
    return;
  }
  // In a transaction, so that no lesson is written under a group that was deleted meanwhile.
  await db.transaction(async tx => {
    const [deck, ballots] = await Promise.all([
      tx.get(db.decks(groupId).doc(voteId)),
      tx.get(db.ballots({ groupId, voteId })).then(recordsOf),
    ]);
    const cards = deck.data()?.cards;
    if (cards) {
      tx.set(
        db.lessons(groupId).doc(voteId),
        lessonFrom({ at: result.closedAt, mode, cards, ballots }),
      );
    }
  });
}

/** Sums each vote up while its cards still exist, well clear of the close that people are waiting for. */
export const learnFromClosedVotes: Chore = async server => {
  const { db, now } = server;
  const cursor = db.cursors().doc('lessons');
  const until = now() - LEARN_AFTER;
  const reached = (await cursor.get()).data()?.reached ?? 0;
  const closed = await db
    .all('votes')
    .where('result.closedAt', '>', Math.max(reached, until - PLACE_LIFETIME))
    .where('result.closedAt', '<=', until)
    .orderBy('result.closedAt')
    .limit(VOTES_PER_SWEEP)
    .get()
    .then(recordsOf);
  if (closed.length > 0) {
    await Promise.all(closed.map(vote => learnFromVote(server, vote)));
    // Others may have closed in the same millisecond as the last of a full batch.
    const cutAt = closed[VOTES_PER_SWEEP - 1]?.result?.closedAt;
    await cursor.set({ reached: cutAt ? cutAt - 1 : until });
  }
};
