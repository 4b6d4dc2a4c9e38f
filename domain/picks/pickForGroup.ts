import { maxBy, mean, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { foodOf, type BallotWish } from '../ballot/candidates';
import type { BallotCard } from '../ballot/card';
import { cuisineLabel, cuisinesOf, servesAnyCuisine } from '../places/cuisines';
import type { Place } from '../places/records';
import { MAX_OWN_PLACES } from '../votes/requests';
import { fansByCuisine } from './insights';
import type { Palate } from './learnPalate';
import { suitableCards } from './suitableCards';

export interface GroupPicks {
  cards: BallotCard[];
  /** How many members like some cuisine, but none of these. */
  leftOut: number;
}

/** Outweighs any difference in score. */
const MEMBER_LEFT_OUT = -1000;
const ANOTHER_FOOD = 0.5;

const setsOf = <Item>(items: Item[], size: number): Item[][] =>
  size === 0
    ? [[]]
    : items.flatMap((item, index) =>
        setsOf(items.slice(index + 1), size - 1).map(rest => [item, ...rest]),
      );

function groupReason(card: BallotCard, palates: Palate[]) {
  const best = fansByCuisine(palates).find(({ cuisine }) =>
    cuisinesOf(card).includes(cuisine),
  );
  return best
    ? `${best.fans} of you ${best.fans === 1 ? 'likes' : 'like'} ${cuisineLabel(best.cuisine)}`
    : card.reason;
}

/** The three places that leave the fewest members without one they like, and among those the best for the least keen. */
export function pickForGroup(
  places: Place[],
  palates: Palate[],
  wish: BallotWish,
): GroupPicks {
  const choosy = palates.filter(({ liked }) => liked.length > 0);
  const scored = suitableCards(places, wish).map(({ card, appeal }) => {
    const likings = palates.map(palate => palate.likingFor(card));
    return {
      card,
      food: foodOf(card),
      score:
        appeal +
        (likings.length > 0 ? mean(likings) + Math.min(...likings) : 0),
      fans: choosy.filter(({ liked }) => servesAnyCuisine(card, liked)),
    };
  });
  // Places of the same cuisines have the same fans, so trying the best of each tries them all.
  const finalists = uniqBy(
    orderBy(scored, ['score'], ['desc']),
    ({ card, food }) => cuisinesOf(card).join() || food,
  );
  const leftOutBy = (set: typeof scored) =>
    choosy.length - new Set(set.flatMap(({ fans }) => fans)).size;
  const best =
    maxBy(
      setsOf(finalists, Math.min(MAX_OWN_PLACES, finalists.length)),
      set =>
        MEMBER_LEFT_OUT * leftOutBy(set) +
        ANOTHER_FOOD * uniqBy(set, ({ food }) => food).length +
        sumBy(set, ({ score }) => score),
    ) ?? [];

  return {
    cards: orderBy(best, [({ fans }) => fans.length], ['desc']).map(
      ({ card }) => ({
        ...card,
        reason: groupReason(card, palates),
      }),
    ),
    leftOut: leftOutBy(best),
  };
}
