import { isSubset, uniq } from 'es-toolkit';
import {
  candidatesFor,
  countNeeds,
  DAY,
  distanceKm,
  HOUR,
  needsIn,
  Refusal,
  type BallotWish,
  type Shortlist,
} from '../../domain';
import { gatherPlaces } from '../ballot/gatherPlaces';
import { spendAllowance, type RateLimit } from '../core/rateLimit';
import { hashOf } from '../core/secrets';
import type { Server } from '../core/server';
import { cachePlaces, readCachedPlaces } from '../places/placeCache';

export const FRESH_SEARCHES: RateLimit = {
  max: 15,
  per: DAY,
  message: 'That’s all the fresh picks for today. Try again tomorrow.',
};

const SAME_SPOT_KM = 0.5;

/** What was open for one meal says little about the next. */
const lifetimeOf = ({ filters }: BallotWish) =>
  filters.openNow ? 6 * HOUR : DAY;

const cuisinesIn = ({ members }: BallotWish) =>
  uniq(members.flatMap(member => member.cuisines));

const stillServes = (kept: Shortlist, wish: BallotWish, now: number) =>
  kept.purgeAt > now &&
  distanceKm(kept.center, wish.center) <= SAME_SPOT_KM &&
  isSubset(kept.cuisines, cuisinesIn(wish));

/** The places to suggest from. Google is asked only when this person's last search for the same `purpose` no longer serves. */
export async function readShortlist(
  server: Server,
  uid: string,
  purpose: string,
  wish: BallotWish,
) {
  const needs = needsIn(countNeeds(wish.members));
  const ref = server.db
    .shortlists(uid)
    .doc(
      hashOf(
        JSON.stringify([purpose, needs, Object.entries(wish.filters).sort()]),
      ),
    );
  const kept = (await ref.get()).data();
  if (kept && stillServes(kept, wish, server.now())) {
    return readCachedPlaces(server, kept.placeIds);
  }

  await spendAllowance(server, `picks/${uid}`, FRESH_SEARCHES);
  const { places, found, hasGoogleFailed } = await gatherPlaces(server, wish);
  const atAnyHour = { ...wish, filters: { ...wish.filters, openNow: false } };
  const placeIds = uniq(
    [wish, atAnyHour]
      .flatMap(each => candidatesFor(places, each))
      .map(place => place.placeId),
  );
  if (hasGoogleFailed && placeIds.length === 0) {
    throw new Refusal('googleUnavailable');
  }
  await cachePlaces(server, found);
  if (!hasGoogleFailed) {
    await ref.set({
      center: wish.center,
      cuisines: cuisinesIn(wish),
      placeIds,
      purgeAt: server.now() + lifetimeOf(wish),
    });
  }
  return places.filter(place => placeIds.includes(place.placeId));
}
