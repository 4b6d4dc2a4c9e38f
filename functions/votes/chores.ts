import { BUILD_TIME_LIMIT } from '../../domain';
import { recordsOf } from '../core/database';
import type { Chore } from '../core/feature';
import { attemptEach } from '../core/sweep';
import { closeIfDue } from './closeIfDue';

export const closeOverdueVotes: Chore = async server => {
  const overdue = await server.db
    .all('votes')
    .where('status', '==', 'open')
    .where('deadline', '<=', server.now())
    .get();
  await attemptEach(recordsOf(overdue), ({ groupId, id }) =>
    closeIfDue(server, { groupId, voteId: id }),
  );
};

export const failStalledBuilds: Chore = async ({ db, now }) => {
  const stalled = await db
    .all('votes')
    .where('status', '==', 'building')
    .where('createdAt', '<=', now() - BUILD_TIME_LIMIT)
    .get();
  await attemptEach(stalled.docs, ({ ref, updateTime }) =>
    ref.update(
      { status: 'failed', failure: { cause: 'tookTooLong' } },
      // A vote that has opened since the query is left alone.
      { lastUpdateTime: updateTime },
    ),
  );
};
