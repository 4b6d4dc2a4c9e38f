import { sumBy, uniq } from 'es-toolkit';
import type { Choice, Standing, TieBreak, VoteMode } from './records';

/** As much of a card as the count needs. */
export interface Contender {
  placeId: string;
  rating?: number;
  distanceKm: number;
}

export interface Tally {
  mode: VoteMode;
  /** In the ballot's order. */
  places: readonly Contender[];
  ballots: readonly Choice[];
}

const UNRATED = -1;

const byRating = (a: Contender, b: Contender) =>
  (b.rating ?? UNRATED) - (a.rating ?? UNRATED);

const byDistance = (a: Contender, b: Contender) => a.distanceKm - b.distanceKm;

// By code unit: `localeCompare` would let two phones disagree.
const byId = (a: Contender, b: Contender) =>
  Number(a.placeId > b.placeId) - Number(a.placeId < b.placeId);

/** What parts two places with the same score. */
export function tieBreakBetween(a: Contender, b: Contender): TieBreak {
  if (byRating(a, b)) {
    return 'rating';
  }
  return byDistance(a, b) ? 'distance' : 'order';
}

const swipesIn = ({ ballots }: Tally) =>
  ballots.flatMap(ballot => ('swipes' in ballot ? [ballot.swipes] : []));

const rankingsIn = ({ ballots }: Tally) =>
  ballots.flatMap(ballot => ('ranking' in ballot ? [ballot.ranking] : []));

/** The ballots that score: sitting out is not one. */
export const countBallots = (tally: Tally) =>
  (tally.mode === 'swipe' ? swipesIn(tally) : rankingsIn(tally)).length;

function yesShare(tally: Tally) {
  const ballots = swipesIn(tally);
  return (placeId: string) =>
    ballots.filter(swipes => swipes[placeId] === true).length /
    Math.max(ballots.length, 1);
}

function bordaPoints(tally: Tally) {
  const placeIds = new Set(tally.places.map(place => place.placeId));
  const rankings = rankingsIn(tally).map(ranking =>
    uniq(ranking).filter(placeId => placeIds.has(placeId)),
  );
  return (placeId: string) =>
    sumBy(rankings, ranking => {
      const position = ranking.indexOf(placeId) + 1;
      return position > 0 ? placeIds.size - position : 0;
    });
}

/** The places with their scores, winner first. */
export function rankPlaces(tally: Tally) {
  const scoreOf = tally.mode === 'swipe' ? yesShare(tally) : bordaPoints(tally);
  return tally.places
    .map(place => ({ ...place, score: scoreOf(place.placeId) }))
    .sort(
      (a, b) =>
        b.score - a.score || byRating(a, b) || byDistance(a, b) || byId(a, b),
    );
}

/** Draws the live bars on every phone and decides the vote on the server. */
export const scoreVote = (tally: Tally): Standing[] =>
  rankPlaces(tally).map(({ placeId, score }) => ({ placeId, score }));
