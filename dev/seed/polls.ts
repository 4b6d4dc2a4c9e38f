import { HOUR } from '../../domain';
import { postPoll } from '../testing/polls';
import type { Cast } from './cast';
import { backAt } from './past';

/** A poll that waits for the two phones. */
export async function seedPolls({ server, people, groups }: Cast) {
  const poll = await backAt(server, Date.now() - HOUR, () =>
    postPoll(server, people.jonas, groups.crew, {
      question: 'What are we craving next week?',
      options: ['Ramen', 'Tacos', 'Indian'],
      minutes: 24 * 60,
      followUp: 'placeVote',
    }),
  );
  await poll.answer(0, people.alex, people.sam);
  await poll.answer(2, people.priya);
}
