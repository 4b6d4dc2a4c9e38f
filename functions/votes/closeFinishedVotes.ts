import type { Ballot } from '../../domain';
import type { Server } from '../core/server';
import { whenWritten } from '../core/triggers';
import { closeIfDue } from './closeIfDue';
import { openVotesOf } from './voteState';

/** For after a member has left: the rest may have been waiting only for them. */
export async function closeFinishedVotes(server: Server, groupId: string) {
  const { docs } = await openVotesOf(server, groupId).get();
  await Promise.all(
    docs.map(({ id }) => closeIfDue(server, { groupId, voteId: id })),
  );
}

export const closeOnLastBallot = whenWritten<Ballot>()(
  'closeOnLastBallot',
  'groups/{groupId}/votes/{voteId}/ballots/{userId}',
  async (server, { params: { groupId, voteId }, before }) => {
    // A ballot that is changed or dropped adds no voter.
    if (!before) {
      await closeIfDue(server, { groupId, voteId });
    }
  },
);
