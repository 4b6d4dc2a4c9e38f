import { sortBy } from 'es-toolkit';
import { DINNER_LASTS } from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';

async function mostPressing({ db }: Server, uid: string) {
  const found = await db
    .all('votes')
    .where('memberIds', 'array-contains', uid)
    .where('status', '==', 'open')
    .get();
  const open = sortBy(recordsOf(found), ['deadline']);
  if (open.length < 2) {
    return open[0];
  }
  const ballots = await Promise.all(
    open.map(({ groupId, id }) =>
      db.ballots({ groupId, voteId: id }).doc(uid).get(),
    ),
  );
  return open.find((_vote, index) => !ballots[index]?.exists) ?? open[0];
}

async function latelyDecided({ db, now }: Server, uid: string) {
  const found = await db
    .all('votes')
    .where('memberIds', 'array-contains', uid)
    .where('result.closedAt', '>', now() - DINNER_LASTS)
    .orderBy('result.closedAt', 'desc')
    .limit(1)
    .get();
  return recordsOf(found)[0];
}

/** The open vote that closes soonest, unanswered ones first. With none, the latest winner. */
export const chooseVote = async (server: Server, uid: string) =>
  (await mostPressing(server, uid)) ?? latelyDecided(server, uid);
