import { isTakingBallots, type VoteKey } from '../../domain';
import type { Server } from '../core/server';
import { concludeVote } from './concludeVote';

/** A look that takes no lock. It goes by a count; the closing transaction then compares ids. */
async function seemsDue({ db, now }: Server, key: VoteKey) {
  const vote = (await db.votes(key.groupId).doc(key.voteId).get()).data();
  if (vote?.status !== 'open') {
    return false;
  }
  if (!isTakingBallots(vote, now())) {
    return true;
  }
  const { count } = (await db.ballots(key).count().get()).data();
  return count >= vote.memberIds.length;
}

const lastInLine = new Map<string, Promise<void>>();

/**
 * Closes a vote whose time is up or whose members have all voted. Every phone's countdown, or every
 * ballot's trigger, may ask at once. Within an instance they take turns, so that one counts the
 * ballots and the rest find it done, rather than all counting and aborting one another.
 */
export function closeIfDue(server: Server, key: VoteKey) {
  const line = `${key.groupId}/${key.voteId}`;
  async function attempt() {
    if (await seemsDue(server, key)) {
      await concludeVote(server, key);
    }
  }

  const turn = lastInLine.get(line)?.then(attempt, attempt) ?? attempt();
  lastInLine.set(line, turn);
  return turn.finally(() => {
    if (lastInLine.get(line) === turn) {
      lastInLine.delete(line);
    }
  });
}
