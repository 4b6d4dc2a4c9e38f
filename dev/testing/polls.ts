import type { PollDraft } from '../../domain';
import type { Server } from '../../functions/core/server';
import { freshId, type TestPerson } from './people';

/** Posts a poll as someone who may. Its `answer` stores what a member's phone would write. */
export async function postPoll(
  { db }: Server,
  creator: TestPerson,
  group: { id: string },
  draft: Partial<PollDraft> = {},
) {
  const key = { groupId: group.id, pollId: freshId() };
  await creator.call('createPoll', {
    ...key,
    question: 'Which night works?',
    options: ['Friday', 'Saturday', 'Sunday'],
    minutes: 60,
    followUp: 'none',
    ...draft,
  });
  return {
    key,
    read: async () => (await db.polls(group.id).doc(key.pollId).get()).data(),
    answer: (option: number, ...voters: TestPerson[]) =>
      Promise.all(
        voters.map(({ uid }) =>
          db.answers(key).doc(uid).set({ userId: uid, option }),
        ),
      ),
  };
}
