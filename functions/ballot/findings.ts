import { isEqual, isSubset, uniqBy } from 'es-toolkit';
import type { Place } from '../../domain';
import type { BallotSearch } from './phraseSearches';

/** What one search showed. */
export interface Finding {
  search: BallotSearch;
  places: Place[];
  hasMore: boolean;
  nextPageToken?: string;
}

export const placesIn = (findings: Finding[]) =>
  uniqBy(
    findings.flatMap(finding => finding.places),
    place => place.placeId,
  );

export const wasRun = (search: BallotSearch, findings: Finding[]) =>
  findings.some(finding => isEqual(finding.search, search));

/** A search that ran out of results has shown every place of its types, unless it left out the unpriced. */
export function couldFindMore(search: BallotSearch, findings: Finding[]) {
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
