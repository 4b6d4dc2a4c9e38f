import { recordsOf } from '../../functions/core/database';
import { learnFromVote } from '../../functions/picks/learnFromVotes';
import type { Cast } from './cast';

/** Does what the sweep would have done after each of the past votes. */
export async function seedPicks({ server }: Cast) {
  const votes = recordsOf(await server.db.all('votes').get());
  await Promise.all(votes.map(vote => learnFromVote(server, vote)));
}
