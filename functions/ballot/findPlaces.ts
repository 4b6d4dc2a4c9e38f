import { compact, isEqual, isSubset, uniqBy } from 'es-toolkit';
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
import type { Server } from '../core/server';
import { ignoreFailure } from '../google/failure';
import type { BallotSearch } from './phraseSearches';
import { searchesFor } from './searchesFor';

const EXTRA_SEARCHES = 3;

interface Finding {
  search: BallotSearch;
  places: Place[];
  hasMore: boolean;
  nextPageToken?: string;
}

const placesIn = (findings: Finding[]) =>
  uniqBy(
    findings.flatMap(finding => finding.places),
    place => place.placeId,
  );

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

const wasRun = (search: BallotSearch, findings: Finding[]) =>
  findings.some(finding => isEqual(finding.search, search));

/** A search that ran out of results has shown every place of its types, unless it left out the unpriced. */
function couldFindMore(search: BallotSearch, findings: Finding[]) {
  const exhausted = findings
    .filter(({ hasMore }) => !hasMore)
    .map(finding => finding.search)
    .filter(
      done =>
        done.radiusKm >= search.radiusKm &&
        !(done.method === 'text' && done.prices),
    )
    .flatMap(done => done.types);
  return !isSubset(exhausted, search.types) && !wasRun(search, findings);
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
function nextSearch(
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
function placesToDeal(wish: BallotWish, findings: Finding[], now: number) {
  const places = placesIn(findings);
  return countCards(places, wish).all === 0 &&
    bestFallback(widen(wish), findings, now)
    ? withoutConflicts(places, countNeeds(wish.members))
    : places;
}

/** Asks Google for places to build a ballot from: up to three searches at once, then up to three more while it is short. */
export async function findPlaces(
  { google, now }: Pick<Server, 'google' | 'now'>,
  wish: BallotWish,
) {
  const startedAt = now();
  const run = (search: BallotSearch) =>
    google
      .search(search, startedAt)
      .then((found): Finding => ({ search, ...found }), ignoreFailure());

  const answers = await Promise.all(
    searchesFor(wish, startedAt).opening.map(run),
  );
  for (let left = EXTRA_SEARCHES; left > 0 && answers.every(Boolean); left--) {
    const search = nextSearch(wish, compact(answers), left, startedAt);
    if (!search) {
      break;
    }
    answers.push(await run(search));
  }
  return {
    places: placesToDeal(wish, compact(answers), startedAt),
    hasGoogleFailed: !answers.every(Boolean),
  };
}
