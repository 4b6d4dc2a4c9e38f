import { difference } from 'es-toolkit';
import type { Standing, TieBreak, Vote, VoteResult } from './records';
import {
  countBallots,
  rankPlaces,
  scoreVote,
  tieBreakBetween,
  type Tally,
} from './scoring';

const CANDIDATES_WITHOUT_BALLOTS = 3;

export type Count = Pick<VoteResult, 'standings' | 'ballotCount' | 'tieBreak'>;

export interface Tie {
  /** The one that the tie-break favours comes first. */
  placeIds: string[];
  tieBreak: TieBreak;
}

/** The result if the vote closed now. */
export function countVote(tally: Tally): Count {
  const [first, second] = rankPlaces(tally);
  return {
    standings: scoreVote(tally),
    ballotCount: countBallots(tally),
    tieBreak:
      first && first.score === second?.score
        ? tieBreakBetween(first, second)
        : null,
  };
}

const leadersIn = (standings: Standing[]) =>
  standings
    .filter(({ score }) => score === standings[0]?.score)
    .map(({ placeId }) => placeId);

/** Of a live count or a stored result. Before the first ballot there is nothing to call a tie. */
export const tieAtTop = ({
  standings,
  ballotCount,
  tieBreak,
}: Count): Tie | null =>
  tieBreak && ballotCount > 0
    ? { placeIds: leadersIn(standings), tieBreak }
    : null;

const candidatesIn = (placeIds: string[], { standings, ballotCount }: Count) =>
  ballotCount > 0
    ? leadersIn(standings)
    : placeIds.slice(0, CANDIDATES_WITHOUT_BALLOTS);

/** What Settle It would draw among while the vote is open. A clear leader stands alone. */
export const settleCandidates = (tally: Tally) =>
  candidatesIn(
    tally.places.map(({ placeId }) => placeId),
    countVote(tally),
  );

/** The same from a stored result, without any place that had no table. */
export const candidatesAfterClose = ({
  placeIds,
  result,
  passedOver,
}: Pick<Vote, 'placeIds' | 'result' | 'passedOver'>) =>
  result ? difference(candidatesIn(placeIds, result), passedOver) : [];
