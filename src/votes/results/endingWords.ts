import { tieBreakWords, type Count } from '../../../domain';

/** What Close now would lead to. */
export function closingWords({ ballotCount, tieBreak }: Count, leader: string) {
  const because = tieBreak ? `: ${tieBreakWords[tieBreak]}` : '';
  if (ballotCount === 0) {
    return `Nobody has voted, so ${leader} would win${because}.`;
  }
  return tieBreak
    ? `It’s a tie, and ${leader} would win${because}.`
    : `${leader} is ahead and would win.`;
}

/** What Settle It would lead to. */
export function settlingWords(
  { ballotCount }: Count,
  candidateCount: number,
  leader: string,
) {
  if (candidateCount === 1) {
    return `${leader} is the clear leader, so it wins without a draw.`;
  }
  return ballotCount === 0
    ? `Nobody has voted, so we’ll draw one of the first ${candidateCount} places, at equal odds.`
    : `We’ll draw one of the ${candidateCount} tied places, at equal odds.`;
}
