import type { Point } from '../../domain';
import type { GoogleSettings } from '../../functions/google/client';
import { origins, stackAddress } from '../addresses';
import { stackServices } from '../functions/stackServices';
import { openServer } from '../testing/openServer';
import { seedBills } from './bills';
import { seedCast, type Cast } from './cast';
import { seedChat } from './chat';
import { seedPicks } from './picks';
import { seedPlaces } from './places';
import { seedPlans } from './plans';
import { seedPolls } from './polls';
import { seedPremium } from './premium';
import { seedVisits } from './visits';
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
