import {
  BALLOT_SIZE,
  candidatesFor,
  countNeeds,
  pickBallot,
  widen,
  WIDEN_BELOW,
  withoutConflicts,
  type BallotWish,
  type Place,
} from '../../domain';
import { couldFindMore, placesIn, wasRun, type Finding } from './findings';
import { searchesFor } from './searchesFor';

/** How many cards these places would give without a conflict, and how many of them inside the radius. */
export function countCards(places: Place[], wish: BallotWish) {
  const needs = countNeeds(wish.members);
  const own = wish.ownPlaces?.length ?? 0;
  const suitable = withoutConflicts(
    wish.isVaried
      ? pickBallot({ ...wish, places }).slice(own)
      : candidatesFor(places, wish),
    needs,
  );
  const near = suitable.filter(
    place => place.distanceKm <= wish.filters.radiusKm,
  );
  return { all: own + suitable.length, near: own + near.length };
}

function bestFallback(wish: BallotWish, findings: Finding[], now: number) {
  const nextPages = findings.flatMap(({ search, nextPageToken: pageToken }) =>
    pageToken && search.radiusKm === wish.filters.radiusKm
      ? [{ ...search, pageToken }]
      : [],
  );
  return [...nextPages, ...searchesFor(wish, now).fallbacks].find(search =>
    couldFindMore(search, findings),
  );
}

/** Takes in places that conflict with a diet. Failing that, it looks for any place, to learn which filter is in the way. */
function lastResort(wish: BallotWish, findings: Finding[], now: number) {
  const anyone = widen({ ...wish, members: [] });
  const { survey } = searchesFor(anyone, now);
  const isMystery =
    placesIn(findings).length === 0 && !wasRun(survey, findings);
  return (
    bestFallback(anyone, findings, now) ?? (isMystery ? survey : undefined)
  );
}

/** The search most likely to lengthen a short ballot, with `left` searches still allowed. */
export function searchForMore(
  wish: BallotWish,
  findings: Finding[],
  left: number,
  now: number,
) {
  const places = placesIn(findings);
  const { all, near } = countCards(places, wish);
  if (all >= (wish.size ?? BALLOT_SIZE)) {
    return undefined;
  }
  const inside = bestFallback(wish, findings, now);
  if (near >= WIDEN_BELOW || (inside && left > 1)) {
    return inside;
  }
  const wider = bestFallback(widen(wish), findings, now);
  const isHopeless = !wider && candidatesFor(places, wish).length === 0;
  return isHopeless ? lastResort(wish, findings, now) : wider;
}

/** A conflict is dealt only when there is nothing else, which is not known while a search is left untried. */
export function placesToDeal(
  wish: BallotWish,
  findings: Finding[],
  now: number,
) {
  const places = placesIn(findings);
  return countCards(places, wish).all === 0 &&
    bestFallback(widen(wish), findings, now)
    ? withoutConflicts(places, countNeeds(wish.members))
    : places;
}
