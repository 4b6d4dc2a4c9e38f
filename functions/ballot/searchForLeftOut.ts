import { uniq } from 'es-toolkit';
import { candidatesFor, servesAnyCuisine, type BallotWish } from '../../domain';
import { couldFindMore, placesIn, type Finding } from './findings';
import { phraseSearches } from './phraseSearches';
import { mostPleasingFirst } from './shareOutCuisines';

/** The search most likely to find a place for the members, or the chosen cuisines, that have none yet. */
export function searchForLeftOut(
  wish: BallotWish,
  findings: Finding[],
  now: number,
) {
  const { members, filters, ownPlaces = [] } = wish;
  const { nearby, text, suitsEveryone } = phraseSearches(wish, now);
  const found = [...ownPlaces, ...candidatesFor(placesIn(findings), wish)];
  const wants =
    filters.cuisines.length > 0
      ? filters.cuisines.map(cuisine => [cuisine])
      : members.map(member => member.cuisines);
  const unmet = wants
    .filter(wanted => !found.some(place => servesAnyCuisine(place, wanted)))
    .map(wanted =>
      wanted.filter(
        cuisine =>
          suitsEveryone(cuisine) && couldFindMore(text(cuisine), findings),
      ),
    );
  const cuisines = mostPleasingFirst(uniq(unmet.flat()), unmet);
  const together = nearby(cuisines);
  // Google applies the filters only to a search for one cuisine.
  return cuisines.length > 1 && couldFindMore(together, findings)
    ? together
    : cuisines.map(text)[0];
}
