import type { Ballot, Vote } from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { whenWritten } from '../core/triggers';
import { concludeVote } from './concludeVote';
import { openVotesOf } from './voteState';

/** A count takes no lock, so it goes first. The closing transaction then compares ids. */
async function closeIfFinished(server: Server, vote: Vote) {
  const key = { groupId: vote.groupId, voteId: vote.id };
  const { count } = (await server.db.ballots(key).count().get()).data();
  if (count >= vote.memberIds.length) {
    await concludeVote(server, key);
  }
}

/** For after a member has left: the rest may have been waiting only for them. */
export async function closeFinishedVotes(server: Server, groupId: string) {
  const votes = recordsOf(await openVotesOf(server, groupId).get());
  await Promise.all(votes.map(vote => closeIfFinished(server, vote)));
}

export const closeOnLastBallot = whenWritten<Ballot>()(
  'closeOnLastBallot',
  'groups/{groupId}/votes/{voteId}/ballots/{userId}',
  async (server, { params: { groupId, voteId }, before }) => {
    // A ballot that is changed or dropped adds no voter.
    if (before) {
      return;
    }
    const vote = (await server.db.votes(groupId).doc(voteId).get()).data();
    if (vote?.status === 'open') {
      await closeIfFinished(server, vote);
    }
  },
);
