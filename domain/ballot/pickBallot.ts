import { isEqual, maxBy, sumBy } from 'es-toolkit';
import { servesAnyCuisine } from '../places/cuisines';
import type { Place } from '../places/records';
import { appealOf } from './appeal';
import {
  BALLOT_SIZE,
  candidatesFor,
  foodOf,
  measuredFrom,
  serveSameFood,
  type BallotWish,
} from './candidates';
import type { BallotCard } from './card';
import { cardFor, STARTERS_PICK } from './cardFor';
import { countNeeds } from './needs';

/** Each favourite that a member already has on the ballot leaves this share of their weight. */
const WEIGHT_KEPT = 0.4;
/** Outweighs all else: nobody gets a second favourite while another could have a first. */
const FIRST_FAVOURITE = 1000;
const MORE_OF_THE_SAME = -0.1;

interface Contender {
  card: BallotCard;
  food: string;
  appeal: number;
  /** Positions of the members who love its cuisine. However many cuisines they list, each counts once. */
  fans: number[];
}

function worthAfter(dealt: Contender[], { food, appeal, fans }: Contender) {
  const weightOf = (fan: number) => {
    const had = dealt.filter(other => other.fans.includes(fan)).length;
    return had === 0 ? FIRST_FAVOURITE : WEIGHT_KEPT ** had;
  };
  // Cards for the same people count too, or listing more cuisines would earn more cards.
  const isAlike = (other: Contender) =>
    other.food === food || (fans.length > 0 && isEqual(other.fans, fans));
  return (
    sumBy(fans, weightOf) +
    appeal +
    MORE_OF_THE_SAME * dealt.filter(isAlike).length
  );
}

/** Deals the cards one at a time, each to the place that does most for whoever has least so far. */
export function pickBallot({
  places,
  ...wish
}: BallotWish & { places: Place[] }): BallotCard[] {
  const { members, ownPlaces = [], size = BALLOT_SIZE } = wish;
  const needs = countNeeds(members);
  const contend = (card: BallotCard): Contender => ({
    card,
    food: foodOf(card),
    appeal: appealOf(card, wish, needs),
    fans: members.flatMap(({ cuisines }, position) =>
      servesAnyCuisine(card, cuisines) ? [position] : [],
    ),
  });

  const dealt = measuredFrom(wish, ownPlaces).map(place =>
    contend(cardFor({ ...place, reason: STARTERS_PICK }, members)),
  );
  let waiting = candidatesFor(places, wish).map(place =>
    contend(cardFor(place, members)),
  );
  while (dealt.length < size) {
    const next = maxBy(waiting, contender => worthAfter(dealt, contender));
    if (!next) {
      break;
    }
    waiting = waiting.filter(
      ({ card }) =>
        card !== next.card &&
        !(wish.isVaried && serveSameFood(card, next.card)),
    );
    dealt.push(next);
  }
  return dealt.map(({ card }) => card);
}
