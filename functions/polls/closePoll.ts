import { leadingOptions, Refusal, votesFrom, type Poll } from '../../domain';
import { recordsOf } from '../core/database';
import { defineAction, type Chore } from '../core/feature';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { readPollAs } from './readPollAs';

/** The one way a poll closes, safe to repeat. Every stored answer of a member is in the result. */
function countAnswers({ db }: Server, { groupId, id: pollId }: Poll) {
  const ref = db.polls(groupId).doc(pollId);

  return db.transaction(async tx => {
    const poll = (await tx.get(ref)).data();
    const group = (await tx.get(db.groups().doc(groupId))).data();
    if (poll?.status !== 'open' || !group) {
      return;
    }
    const answers = await tx.get(db.answers({ groupId, pollId }));
    const votes = votesFrom(recordsOf(answers), group);
    const [leader = null, ...tied] = leadingOptions({ ...poll, votes });
    tx.update(ref, {
      status: 'closed',
      votes,
      winner: tied.length === 0 ? leader : null,
    });
  });
}

export const closePoll = defineAction('closePoll', {
  async run(server, { onlyIfDue, ...key }, { uid }) {
    const { poll, isKeeper } = await readPollAs(server, key, uid);
    const isEarly = server.now() < poll.deadline;
    if (poll.status === 'closed' || (isEarly && onlyIfDue)) {
      return;
    }
    if (isEarly && !isKeeper) {
      throw new Refusal('pollKeeperOnly');
    }
    await countAnswers(server, poll);
  },
});

export const closeOverduePolls: Chore = async server => {
  const overdue = await server.db
    .all('polls')
    .where('status', '==', 'open')
    .where('deadline', '<=', server.now())
    .get();
  await attemptEach(recordsOf(overdue), poll => countAnswers(server, poll));
};
