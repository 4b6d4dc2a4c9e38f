import { DAY, type Point } from '../../domain';
import type { openServer } from '../testing/openServer';
import { logins as testLogins } from './logins';

/** The people and their groups, which every other part of the seed builds on. */
export async function seedCast(
  server: ReturnType<typeof openServer>,
  center: Point,
  logins = testLogins,
) {
  server.clock.advance(-45 * DAY);
  const [maya, jonas, priya, sam, alex] = await Promise.all([
    server.person(logins.maya),
    server.person(logins.jonas),
    server.person(logins.priya),
    server.person(logins.sam),
    server.person(logins.alex),
  ]);
  // Made today, so that their invites still work.
  server.clock.reset();
  return {
    server,
    center,
    people: { maya, jonas, priya, sam, alex },
    groups: {
      family: await server.group([sam, maya, alex], {
        name: 'Family',
        type: 'family',
      }),
      dateNight: await server.group([jonas, maya], {
        name: 'Date night',
        type: 'date',
      }),
      crew: await server.group([maya, jonas, priya, sam, alex], {
        name: 'Thursday Crew',
      }),
    },
  };
}

export type Cast = Awaited<ReturnType<typeof seedCast>>;
