import type { Vote } from './records';
import { whyItWon } from './resultWords';
import type { Count } from './ties';

/** `whyItWon` in a few words, for a row of past votes. */
export function howItWon(vote: Vote, count: Count) {
  if (vote.passedOver.length > 0) {
    return 'The runner-up';
  }
  if (vote.draw && vote.draw.candidates.length > 1) {
    return 'Won the draw';
  }
  return vote.mode === 'rank' && count.ballotCount > 0
    ? 'Ranked first'
    : whyItWon(vote, count).support;
}
