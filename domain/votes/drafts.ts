import { intersection, omit, pick, union } from 'es-toolkit';
import type { Choice, Draft, Vote } from './records';

type Cards = Pick<Vote, 'placeIds'>;

export const blankDraft = (groupId: string): Draft => ({
  groupId,
  swipes: {},
  ranking: [],
  updatedAt: 0,
});

// Always later than what it replaces, also when a clock is set back.
const revise = (draft: Draft, change: Partial<Draft>, now: number): Draft => ({
  ...draft,
  ...change,
  updatedAt: Math.max(now, draft.updatedAt + 1),
});

const isAnswered = ({ swipes }: Pick<Draft, 'swipes'>, placeId: string) =>
  typeof swipes[placeId] === 'boolean';

/** The cards still to swipe, top one first. */
export const cardsLeft = ({ placeIds }: Cards, draft: Pick<Draft, 'swipes'>) =>
  placeIds.filter(placeId => !isAnswered(draft, placeId));

export const nextCard = (vote: Cards, draft: Pick<Draft, 'swipes'>) =>
  cardsLeft(vote, draft).at(0);

export const withSwipe = (
  draft: Draft,
  placeId: string,
  isYes: boolean,
  now: number,
) => revise(draft, { swipes: { ...draft.swipes, [placeId]: isYes } }, now);

/** Cards are swiped in the ballot's order, so the last one answered is the latest. */
export function withoutLastSwipe(
  { placeIds }: Cards,
  draft: Draft,
  now: number,
) {
  const last = placeIds.filter(placeId => isAnswered(draft, placeId)).at(-1);
  return last === undefined
    ? draft
    : revise(draft, { swipes: omit(draft.swipes, [last]) }, now);
}

export const withRanking = (draft: Draft, ranking: string[], now: number) =>
  revise(draft, { ranking }, now);

/** Every place once: the draft's order, then the ballot's for any that it lacks. */
export const rankingIn = (
  { placeIds }: Cards,
  { ranking }: Pick<Draft, 'ranking'>,
) => union(intersection(ranking, placeIds), placeIds);

/** A list is always in some order, so only swiping can be unfinished. */
const isFinished = (
  vote: Pick<Vote, 'mode' | 'placeIds'>,
  draft: Pick<Draft, 'swipes'>,
) => vote.mode === 'rank' || cardsLeft(vote, draft).length === 0;

/** What a finished draft is submitted as. */
export function choiceFrom(
  vote: Pick<Vote, 'mode' | 'placeIds'>,
  draft: Pick<Draft, 'swipes' | 'ranking'>,
): Choice | undefined {
  if (!isFinished(vote, draft)) {
    return undefined;
  }
  return vote.mode === 'rank'
    ? { ranking: rankingIn(vote, draft) }
    : { swipes: pick(draft.swipes, vote.placeIds) };
}

/**
 * Takes in what was done elsewhere, such as on a widget. A later copy adds to the draft and wins
 * where they differ. An earlier one is ignored, or it would bring back a swipe that was undone.
 */
export const mergeDrafts = (own: Draft, copy: Draft): Draft =>
  copy.updatedAt > own.updatedAt
    ? {
        groupId: own.groupId,
        swipes: { ...own.swipes, ...copy.swipes },
        ranking: copy.ranking.length > 0 ? copy.ranking : own.ranking,
        updatedAt: copy.updatedAt,
      }
    : own;
