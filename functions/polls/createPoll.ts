import { isEqual, pick } from 'es-toolkit';
import { DAY, MINUTE, Refusal } from '../../domain';
import { postNews } from '../chat/postNews';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { requirePaidFeature } from '../premium/requirePaidFeature';

export const createPoll = defineAction('createPoll', {
  limit: { max: 100, per: DAY },
  run(server, { groupId, pollId, minutes, ...asked }, { uid, user }) {
    const ref = server.db.polls(groupId).doc(pollId);

    return server.db.transaction(async tx => {
      const group = await readGroupAs(server, groupId, uid, tx);
      const existing = (await tx.get(ref)).data();
      if (existing?.creatorId === uid) {
        const posted = pick(existing, ['question', 'options', 'followUp']);
        if (!isEqual(posted, asked)) {
          throw new Refusal('pollAlreadySent');
        }
        return;
      }
      if (existing) {
        throw new Refusal('notAllowed');
      }
      await requirePaidFeature(server, 'polls', user, group);

      const createdAt = server.now();
      tx.create(ref, {
        ...asked,
        id: pollId,
        groupId,
        creatorId: uid,
        deadline: createdAt + minutes * MINUTE,
        status: 'open',
        votes: {},
        winner: null,
        createdAt,
      });
      postNews(server, tx, groupId, uid, { type: 'poll', pollId });
    });
  },
});
