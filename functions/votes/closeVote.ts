import { isTakingBallots, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { closeIfDue } from './closeIfDue';
import { concludeVote } from './concludeVote';

export const closeVote = defineAction('closeVote', {
  async run(server, { onlyIfDue, ...key }, { uid }) {
    // Every phone calls at the deadline. Looking first keeps most of them from taking locks.
    const [stored] = await Promise.all([
      server.db.votes(key.groupId).doc(key.voteId).get(),
      readGroupAs(server, key.groupId, uid),
    ]);
    const vote = stored.data();
    if (!vote) {
      throw new Refusal('notFound');
    }
    if (vote.status !== 'open') {
      return;
    }
    if (!isTakingBallots(vote, server.now())) {
      await closeIfDue(server, key);
    } else if (!onlyIfDue) {
      await concludeVote(server, key, { uid, to: 'close' });
    }
  },
});
