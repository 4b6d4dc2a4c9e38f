import { aboutNudge, isTakingBallots, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { remindVoters } from './reminders';

export const nudge = defineAction('nudge', {
  async run(server, { groupId, voteId }, { uid }) {
    const nudged = await server.db.transaction(async tx => {
      const ref = server.db.votes(groupId).doc(voteId);
      const vote = (await tx.get(ref)).data();
      if (!vote?.memberIds.includes(uid)) {
        throw new Refusal('notMember');
      }
      if (!isTakingBallots(vote, server.now())) {
        throw new Refusal('voteClosed');
      }
      if (vote.nudge) {
        return undefined;
      }
      const change = { nudge: { by: uid, at: server.now() } };
      tx.update(ref, change);
      return { ...vote, ...change };
    });
    if (nudged && server.sendPush) {
      await remindVoters(server, nudged, (subject, voter) =>
        aboutNudge(subject, voter, uid),
      );
    }
  },
});
