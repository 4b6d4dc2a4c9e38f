import { meanBy, orderBy, sumBy } from 'es-toolkit';
import type { Tastes } from '../accounts/records';
import { cuisines, cuisinesOf, type Cuisine } from '../places/cuisines';
import type { Place } from '../places/records';
import { freshnessOf, opinionIn, type DiningHistory } from './history';
import { priceTraitsOf, traitsOf } from './lessonFrom';

type Opinion = { liking: number; weight: number };

/** What is assumed before any history, and how many swipes it is worth. */
const assumed = {
  listedCuisine: { liking: 0.6, weight: 3 },
  otherCuisine: { liking: -0.1, weight: 2 },
  price: { liking: 0, weight: 10 },
  place: { liking: 0, weight: 2 },
};
/** Beside the cuisine, which counts 1. */
const worth = { price: 0.4, place: 0.5 };
const LIKED_FROM = 0.2;

export interface Palate {
  tastes: Tastes;
  /** Best liked first. */
  liked: Cuisine[];
  /** Below zero for a place that they would rather skip. */
  likingFor(place: Place): number;
}

export interface KnownDiner {
  tastes: Tastes;
  history: DiningHistory;
  /** The places at hand. A trace of any other counts for that place alone. */
  places: Place[];
  now: number;
}

/** By trait, and by place id. */
function opinionsOf({ history, places, now }: KnownDiner) {
  const opinions = new Map<string, Opinion[]>();
  const note = (subject: string, opinion: Opinion) =>
    opinions.set(subject, [...(opinions.get(subject) ?? []), opinion]);

  for (const { at, tallies, likingByPlace } of history.ballots) {
    const weight = freshnessOf(at, now);
    for (const [trait, tally] of Object.entries(tallies)) {
      if (tally) {
        note(trait, {
          liking: tally.liking / tally.cards,
          weight: weight * tally.cards,
        });
      }
    }
    for (const [placeId, liking] of Object.entries(likingByPlace)) {
      note(placeId, { liking, weight });
    }
  }
  for (const trace of history.traces) {
    const place = places.find(({ placeId }) => placeId === trace.placeId);
    for (const subject of [trace.placeId, ...(place ? traitsOf(place) : [])]) {
      note(subject, opinionIn(trace, now));
    }
  }
  return opinions;
}

/** Each liking is a weighted mean of what was assumed and all that the person has shown since. */
export function learnPalate(diner: KnownDiner): Palate {
  const { tastes } = diner;
  const opinions = opinionsOf(diner);

  function likingOf(subject: string, assumption: Opinion) {
    const all = [assumption, ...(opinions.get(subject) ?? [])];
    return (
      sumBy(all, ({ liking, weight }) => liking * weight) /
      sumBy(all, ({ weight }) => weight)
    );
  }
  const forCuisine = (cuisine: Cuisine) =>
    likingOf(
      cuisine,
      tastes.cuisines.includes(cuisine)
        ? assumed.listedCuisine
        : assumed.otherCuisine,
    );

  return {
    tastes,
    liked: orderBy(
      cuisines.map(cuisine => ({ cuisine, liking: forCuisine(cuisine) })),
      ['liking'],
      ['desc'],
    ).flatMap(({ cuisine, liking }) => (liking >= LIKED_FROM ? [cuisine] : [])),
    likingFor(place) {
      const served = cuisinesOf(place);
      return (
        (served.length > 0
          ? meanBy(served, forCuisine)
          : assumed.otherCuisine.liking) +
        worth.price *
          sumBy(priceTraitsOf(place), price => likingOf(price, assumed.price)) +
        worth.place * likingOf(place.placeId, assumed.place)
      );
    },
  };
}

const CUISINES_SOUGHT = 4;

/** The person as the ballot's search should see them. */
export const learnedTastes = ({ tastes, liked }: Palate): Tastes => ({
  ...tastes,
  cuisines: liked.slice(0, CUISINES_SOUGHT),
});
