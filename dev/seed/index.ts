import { seedPlaces } from './places';
import { seedPicks } from './picks';
import { seedVisits } from './visits';
import { seedPremium } from './premium';
import { seedPlans } from './plans';
import { seedBills } from './bills';
import { seedPolls } from './polls';
import { seedChat } from './chat';
import type { Point } from '../../domain';
import type { GoogleSettings } from '../../functions/google/client';
import { origins, stackAddress } from '../addresses';
import { stackServices } from '../functions/stackServices';
import { openServer } from '../testing/openServer';
import { type Cast, seedCast } from './cast';
import { seedVotes } from './votes';

const parts: ((cast: Cast) => Promise<void>)[] = [
  seedPremium,
  seedVotes,
  seedPlaces,
  seedPlans,
  seedVisits,
  seedBills,
  seedPolls,
  seedChat,
  seedPicks,
];

/** A lived-in start, made through the real actions. */
export async function seed(...where: Parameters<typeof seedCast>) {
  const cast = await seedCast(...where);
  for (const part of parts) {
    await part(cast);
  }
  return cast;
}

const switchTriggers = (to: 'enable' | 'disable') =>
  fetch(`${origins.hub}/functions/${to}BackgroundTriggers`, { method: 'PUT' });

export async function seedStack(google: GoogleSettings, center: Point) {
  // The past is made with the clock set back, and a trigger would answer it with today's.
  await switchTriggers('disable');
  const server = openServer(stackAddress, stackServices(google));
  await seed(server, center);
  await server.close();
  await switchTriggers('enable');
}
