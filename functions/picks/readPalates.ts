import { learnPalate, pastBallotsOf, type Group } from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { readTastes } from '../votes/readTastes';
import { NEWEST } from './readHistory';

/** From preferences and this group's own votes. What a member did elsewhere stays theirs. */
export async function readPalates(server: Server, group: Group) {
  const [members, lessons] = await Promise.all([
    readTastes(server, group),
    server.db
      .lessons(group.id)
      .orderBy('at', 'desc')
      .limit(NEWEST)
      .get()
      .then(recordsOf),
  ]);
  return {
    voteCount: lessons.length,
    palates: members.map(tastes =>
      learnPalate({
        tastes,
        history: { ballots: pastBallotsOf(tastes.userId, lessons), traces: [] },
        places: [],
        now: server.now(),
      }),
    ),
  };
}
