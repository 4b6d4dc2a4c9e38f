import { difference, orderBy, uniq } from 'es-toolkit';
import { DAY, opinionIn, Refusal, type Trace } from '../../domain';
import { spendAllowance } from '../core/rateLimit';
import type { Server } from '../core/server';
import { readCachedPlaces } from '../places/placeCache';
import { readPlaces } from '../places/readPlaces';

const PLACES_READ = 40;
export const LOOK_UPS_A_DAY = 5;

const isFirstToday = (server: Server, uid: string) =>
  spendAllowance(server, `tracedPlaces/${uid}`, { max: 1, per: DAY }).then(
    () => true,
    error => (error instanceof Refusal ? false : Promise.reject(error)),
  );

/** A trace holds only an id. Its place comes from the cache and, for the few most telling each day, from Google. */
export async function readTracedPlaces(
  server: Server,
  uid: string,
  traces: Trace[],
) {
  const now = server.now();
  const strengthOf = (trace: Trace) => {
    const { liking, weight } = opinionIn(trace, now);
    return Math.abs(liking) * weight;
  };
  const placeIds = uniq(
    orderBy(traces, [strengthOf], ['desc']).map(trace => trace.placeId),
  ).slice(0, PLACES_READ);
  const cached = await readCachedPlaces(server, placeIds);
  const missingIds = difference(
    placeIds,
    cached.map(place => place.placeId),
  );
  if (missingIds.length === 0 || !(await isFirstToday(server, uid))) {
    return cached;
  }
  const { places } = await readPlaces(
    server,
    missingIds.slice(0, LOOK_UPS_A_DAY),
  );
  return [...cached, ...places];
}
