import { DAY, type Point } from '../../domain';
import type { openServer } from '../testing/openServer';
import { logins as testLogins } from './logins';
import { backAt, daysAgo } from './past';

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

  async function found(
    days: number,
    ...group: Parameters<typeof server.group>
  ) {
    const [[owner]] = group;
    const made = await backAt(server, daysAgo(days, 12), () =>
      server.group(...group),
    );
    await owner?.call('renewInvite', { groupId: made.id });
    return made;
  }

  return {
    server,
    center,
    people: { maya, jonas, priya, sam, alex },
    groups: {
      family: await found(42, [sam, maya, alex], {
        name: 'Family',
        type: 'family',
      }),
      dateNight: await found(38, [jonas, maya], {
        name: 'Date night',
        type: 'date',
      }),
      crew: await found(33, [maya, jonas, priya, sam, alex], {
        name: 'Thursday Crew',
      }),
    },
  };
}

export type Cast = Awaited<ReturnType<typeof seedCast>>;
