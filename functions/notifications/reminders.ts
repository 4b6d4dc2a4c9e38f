import {
  aboutLastCall,
  aboutVisit,
  hasLastCall,
  LAST_CALL,
  MINUTE,
  stillToVote,
  type Announcement,
  type AwaitedVoter,
  type Vote,
  type VoteSubject,
} from '../../domain';
import { recordsOf } from '../core/database';
import type { Chore } from '../core/feature';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { announce } from './announce';
import { readSubject } from './readSubject';

/** Each sweep looks this far back, so a reminder survives two missed sweeps. */
const LOOK_BACK = 3 * MINUTE;

/** Tells each member who has not voted, with the card that they have got to. */
export async function remindVoters(
  server: Server,
  vote: Vote,
  describe: (subject: VoteSubject, voter: AwaitedVoter) => Announcement,
) {
  const { db } = server;
  const [subject, ballots] = await Promise.all([
    readSubject(server, vote),
    db.ballots({ groupId: vote.groupId, voteId: vote.id }).get(),
  ]);
  if (subject) {
    await attemptEach(stillToVote(vote, recordsOf(ballots)), async userId => {
      const draft = (await db.drafts(userId).doc(vote.id).get()).data();
      await announce(server, describe(subject, { userId, draft }));
    });
  }
}

export const sendLastCalls: Chore = async server => {
  const { db, now, sendPush } = server;
  if (sendPush) {
    const closing = await db
      .all('votes')
      .where('status', '==', 'open')
      .where('deadline', '>', now() + LAST_CALL - LOOK_BACK)
      .where('deadline', '<=', now() + LAST_CALL)
      .get();
    await attemptEach(recordsOf(closing).filter(hasLastCall), vote =>
      remindVoters(server, vote, aboutLastCall),
    );
  }
};

export const askAfterDinner: Chore = async server => {
  const { db, now, sendPush } = server;
  if (sendPush) {
    const due = await db
      .all('visits')
      .where('askAt', '>', now() - LOOK_BACK)
      .where('askAt', '<=', now())
      .get();
    await attemptEach(recordsOf(due), visit =>
      announce(server, aboutVisit(visit)),
    );
  }
};
