import { xor } from 'es-toolkit';
import { blankDraft, withRanking, withSwipe } from '../votes/drafts';
import type { Ballot, Draft, Vote } from '../votes/records';
import type { GlanceAnswer } from './contract';

/** What the server holds of one member's part in a vote. */
interface Participation {
  draft: Draft | undefined;
  ballot: Pick<Ballot, 'castAt'> | undefined;
}

/** The draft that awaits answers. There is none once a ballot has overtaken it. */
export function openDraft(
  { groupId }: Pick<Vote, 'groupId'>,
  { draft = blankDraft(groupId), ballot }: Participation,
) {
  return ballot && ballot.castAt >= draft.updatedAt ? undefined : draft;
}

/** What the rules ask of a ballot that the app writes. */
export const answerFits = (
  { mode, placeIds }: Pick<Vote, 'mode' | 'placeIds'>,
  answer: GlanceAnswer,
) =>
  'ranking' in answer
    ? mode === 'rank' &&
      answer.ranking.length === placeIds.length &&
      xor(answer.ranking, placeIds).length === 0
    : mode === 'swipe' && placeIds.includes(answer.placeId);

/**
 * A ranking replaces an earlier ballot. A single yes or no after one is a repeat, or comes
 * from a surface that is behind, so it gives no draft: it must not start the ballot over.
 */
export function draftAfter(
  vote: Pick<Vote, 'groupId'>,
  mine: Participation,
  answer: GlanceAnswer,
  now: number,
) {
  const draft = openDraft(vote, mine);
  return 'ranking' in answer
    ? withRanking(
        draft ?? blankDraft(vote.groupId),
        answer.ranking,
        Math.max(now, (mine.ballot?.castAt ?? 0) + 1),
      )
    : draft && withSwipe(draft, answer.placeId, answer.isYes, now);
}
