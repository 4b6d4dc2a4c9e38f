import { maxBy, minBy, range, sumBy, without } from 'es-toolkit';
import type { Cuisine } from '../../domain';

/** Each member's favourites among the cuisines worth searching for. */
type Favourites = Cuisine[][];

/** A rough guess at how many places a town has of each. Those not listed count as 1. */
const abundance: Partial<Record<Cuisine, number>> = {
  american: 4,
  burgers: 4,
  chinese: 6,
  indian: 2,
  italian: 4,
  japanese: 6,
  mexican: 6,
  pizza: 6,
  sandwiches: 6,
  breakfast: 2,
  seafood: 2,
  thai: 2,
  vietnamese: 2,
};

/** Far fewer than a search's 20 results, because filters drop some and the guess above is rough. */
const USEFUL_RESULTS = 4;

const placesOf = (cuisines: Cuisine[]) =>
  sumBy(cuisines, cuisine => abundance[cuisine] ?? 1);

function chanceOfNothing(loved: Cuisine[], lots: Cuisine[][]) {
  const others = (lot: Cuisine[]) =>
    placesOf(lot.filter(cuisine => !loved.includes(cuisine))) / placesOf(lot);
  return lots
    .filter(lot => lot.length > 0)
    .reduce((chance, lot) => chance * others(lot) ** USEFUL_RESULTS, 1);
}

/**
 * Splits cuisines among a few searches. Within one search a common cuisine crowds out a rare one,
 * so each goes where it least endangers anyone's chance of a favourite.
 */
export function shareOutCuisines(
  cuisines: Cuisine[],
  favourites: Favourites,
  searches: number,
) {
  const risk = (lots: Cuisine[][]) =>
    sumBy(favourites, loved => chanceOfNothing(loved, lots)) +
    // Between equally fair splits, the one that shows the most cuisines wins.
    sumBy(cuisines, cuisine => chanceOfNothing([cuisine], lots)) / 100;

  const assign = (lots: Cuisine[][], cuisine: Cuisine) => {
    const rest = lots.map(lot => without(lot, cuisine));
    const options = rest.map(chosen =>
      rest.map(lot => (lot === chosen ? [...lot, cuisine] : lot)),
    );
    return minBy(options, risk) ?? lots;
  };
  // The second pass reconsiders each cuisine now that it can see where the others went.
  const split = (order: Cuisine[]) =>
    [...order, ...order].reduce(
      assign,
      range(searches).map((): Cuisine[] => []),
    );

  const rarestFirst = [...cuisines].sort(
    (a, b) => placesOf([a]) - placesOf([b]),
  );
  const splits = [cuisines, rarestFirst, [...rarestFirst].reverse()].map(split);
  return (minBy(splits, risk) ?? []).filter(lot => lot.length > 0);
}

/** Orders cuisines so that the first few please as many different members as they can. */
export function mostPleasingFirst(
  cuisines: Cuisine[],
  favourites: Favourites,
): Cuisine[] {
  const best = maxBy(
    cuisines,
    cuisine => favourites.filter(loved => loved.includes(cuisine)).length,
  );
  return best
    ? [
        best,
        ...mostPleasingFirst(
          cuisines.filter(cuisine => cuisine !== best),
          favourites.filter(loved => !loved.includes(best)),
        ),
      ]
    : [];
}
