import { countWords, listWords } from '../core';
import { personIn } from '../groups/people';
import type { Group } from '../groups/records';
import type { TieBreak, Vote } from './records';
import type { Count } from './ties';

type Scored = Pick<Vote, 'mode' | 'placeIds'>;

const NAMES_LISTED = 3;

/** "Maya", "You and Maya", "Maya, Jonas and 3 others" */
export function namesOf(
  group: Pick<Group, 'members'>,
  userIds: string[],
  me: { id: string; called: string },
) {
  const others = userIds
    .filter(id => id !== me.id)
    .map(id => personIn(group, id).name);
  const names = userIds.includes(me.id) ? [me.called, ...others] : others;
  const listed =
    names.length > NAMES_LISTED
      ? [
          ...names.slice(0, NAMES_LISTED - 1),
          `${names.length - NAMES_LISTED + 1} others`,
        ]
      : names;
  return listWords(listed);
}

/** "3 of 4", "18 points" */
export const scoreWords = (
  { mode }: Scored,
  score: number,
  ballotCount: number,
) =>
  mode === 'swipe'
    ? `${Math.round(score * ballotCount)} of ${ballotCount}`
    : countWords(score, 'point');

/** A score as a part of the most that a place could have had. */
export const barLength = (
  { mode, placeIds }: Scored,
  score: number,
  ballotCount: number,
) =>
  mode === 'swipe'
    ? score
    : score / Math.max(ballotCount * (placeIds.length - 1), 1);

export const tieBreakWords: Record<TieBreak, string> = {
  rating: 'higher rating',
  distance: 'same rating, but nearer',
  order: 'same rating and distance, so first in line',
};

/** Why a result says little about what the group wants, when it does. */
export function lackOfSupport(
  { mode }: Scored,
  { standings, ballotCount }: Count,
) {
  if (ballotCount === 0) {
    return 'Nobody voted';
  }
  return mode === 'swipe' && standings[0]?.score === 0
    ? 'Nobody said yes'
    : undefined;
}

function howItWasDecided(
  { draw, winnerPlaceId, passedOver }: Vote,
  { tieBreak }: Count,
) {
  if (draw?.placeId === winnerPlaceId && draw.candidates.length > 1) {
    return 'Won the draw';
  }
  if (passedOver.length > 0) {
    return 'The first pick had no table';
  }
  return tieBreak && `Won the tie: ${tieBreakWords[tieBreak]}`;
}

/** "3 of 4 said yes", then "Won the draw" if the count alone did not decide it. */
export function whyItWon(vote: Vote, count: Count) {
  const score =
    count.standings.find(({ placeId }) => placeId === vote.winnerPlaceId)
      ?.score ?? 0;
  const scored = scoreWords(vote, score, count.ballotCount);
  const ballots = countWords(count.ballotCount, 'ballot');
  const support =
    lackOfSupport(vote, count) ??
    (vote.mode === 'swipe'
      ? `${scored} said yes`
      : `${scored} from ${ballots}`);
  return { support, decider: howItWasDecided(vote, count) };
}
