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

interface Tie {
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

/** What Settle It draws among. A clear leader stands alone. */
export const settleCandidates = (
  { placeIds }: Pick<Vote, 'placeIds'>,
  { standings, ballotCount }: Count,
) =>
  ballotCount > 0
    ? leadersIn(standings)
    : placeIds.slice(0, CANDIDATES_WITHOUT_BALLOTS);

/** The same from a stored result, without any place that had no table. */
export const candidatesAfterClose = ({
  placeIds,
  result,
  passedOver,
}: Pick<Vote, 'placeIds' | 'result' | 'passedOver'>) =>
  result ? difference(settleCandidates({ placeIds }, result), passedOver) : [];
