import type { BallotWish } from '../../domain';
import type { Server } from '../core/server';
import { ignoreFailure } from '../google/failure';
import type { Finding } from './findings';
import type { BallotSearch } from './phraseSearches';
import { searchesFor } from './searchesFor';
import { searchForLeftOut } from './searchForLeftOut';
import { placesToDeal, searchForMore } from './searchForMore';

const MOST_SEARCHES = 6;

/** Asks Google for places: the opening searches at once, more while the ballot is short, and one for whoever is left out. */
export async function findPlaces(
  { google, now }: Pick<Server, 'google' | 'now'>,
  wish: BallotWish,
) {
  const startedAt = now();
  const findings: Finding[] = [];
  let hasGoogleFailed = false;
  const searchesLeft = () =>
    hasGoogleFailed ? 0 : MOST_SEARCHES - findings.length;

  async function run(...searches: BallotSearch[]) {
    const answers = await Promise.all(
      searches.map(search =>
        google
          .search(search, startedAt)
          .then(found => ({ search, ...found }), ignoreFailure()),
      ),
    );
    findings.push(...answers.filter(answer => answer !== undefined));
    hasGoogleFailed = answers.includes(undefined);
  }

  await run(...searchesFor(wish, startedAt).opening);
  while (searchesLeft() > 0) {
    const forMore = searchForMore(wish, findings, searchesLeft(), startedAt);
    if (!forMore) {
      break;
    }
    await run(forMore);
  }
  const forLeftOut =
    searchesLeft() > 0 && searchForLeftOut(wish, findings, startedAt);
  if (forLeftOut) {
    await run(forLeftOut);
  }
  return { places: placesToDeal(wish, findings, startedAt), hasGoogleFailed };
}
