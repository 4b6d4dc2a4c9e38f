import { logger } from 'firebase-functions';
import type { Chore } from './feature';
import type { Server } from './server';

/** Does every piece of work, so that one that keeps failing holds up no other. */
export async function attemptEach<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
) {
  await Promise.all(
    items.map(item => work(item).catch(error => logger.error(error))),
  );
}

export const sweep = (server: Server, chores: Chore[]) =>
  attemptEach(chores, chore => chore(server));
