import { union } from 'es-toolkit';
import { cuisineLabel, servesCuisine, type Cuisine } from '../places/cuisines';
import type { Place } from '../places/records';
import type { PastBallot, Trace } from './history';
import type { KnownDiner, Palate } from './learnPalate';

const GOOD_STARS = 4;

const goodStarsIn = (traces: Trace[]) =>
  traces.flatMap(trace =>
    trace.kind === 'review' && trace.stars >= GOOD_STARS ? [trace.stars] : [],
  );

const has = (traces: Trace[], kind: Trace['kind']) =>
  traces.some(trace => trace.kind === kind);

const inVotes = (count: number) =>
  count === 1 ? 'in a past vote' : `in ${count} past votes`;

function voteReasons(subject: string, backing: PastBallot[]) {
  const yeses = backing.filter(({ mode }) => mode === 'swipe').length;
  const firsts = backing.length - yeses;
  return [
    yeses > 0 && `You said yes to ${subject} ${inVotes(yeses)}`,
    firsts > 0 && `You ranked ${subject} first ${inVotes(firsts)}`,
  ];
}

function placeReasons({ placeId }: Place, { history }: KnownDiner) {
  const traces = history.traces.filter(trace => trace.placeId === placeId);
  return [
    ...goodStarsIn(traces).map(stars => `You gave it ${stars} stars`),
    has(traces, 'favourite') && 'One of your favourites',
    ...voteReasons(
      'it',
      history.ballots.filter(
        ({ likingByPlace }) => likingByPlace[placeId] === 1,
      ),
    ),
    has(traces, 'visit') && 'You’ve eaten here before',
  ];
}

function cuisineReasons(
  cuisine: Cuisine,
  { tastes, history, places }: KnownDiner,
) {
  const label = cuisineLabel(cuisine);
  const alike = places
    .filter(place => servesCuisine(place, cuisine))
    .map(({ name, placeId }) => ({
      like: `${label}, like ${name}`,
      traces: history.traces.filter(trace => trace.placeId === placeId),
    }));
  return [
    ...alike.flatMap(({ like, traces }) => [
      ...goodStarsIn(traces).map(
        stars => `${like}, which you gave ${stars} stars`,
      ),
      has(traces, 'favourite') && `${like}, a favourite of yours`,
    ]),
    ...voteReasons(
      label,
      history.ballots.filter(({ tallies }) => tallies[cuisine]?.isBacked),
    ),
    tastes.cuisines.includes(cuisine) && `You love ${label}`,
    ...alike.map(
      ({ like, traces }) =>
        has(traces, 'visit') && `${like}, where you’ve eaten`,
    ),
  ];
}

/** The most telling thing in the person's own record that speaks for this place, if anything does. */
export const personalReason = (
  place: Place,
  diner: KnownDiner,
  { liked }: Palate,
) =>
  [
    ...placeReasons(place, diner),
    ...union(liked, diner.tastes.cuisines)
      .filter(cuisine => servesCuisine(place, cuisine))
      .flatMap(cuisine => cuisineReasons(cuisine, diner)),
  ].find(reason => reason !== false);
