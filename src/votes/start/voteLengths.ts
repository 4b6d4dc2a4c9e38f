import { MINUTE, VOTE_MINUTES } from '../../../domain';

export const LENGTHS = [
  VOTE_MINUTES.min,
  15,
  30,
  45,
  60,
  120,
  180,
  360,
  720,
  1440,
  VOTE_MINUTES.max,
];

const LONGEST_SUGGESTED = 1440;

/** The lengths that fit in the time before a planned meal. */
export const lengthsWithin = (timeLeft: number) =>
  LENGTHS.filter(
    minutes => minutes === VOTE_MINUTES.min || minutes * MINUTE <= timeLeft,
  );

/** Long enough for everyone to see it, and leaving at least as long again to get there. */
export const suggestLength = (timeLeft: number) =>
  Math.min(LONGEST_SUGGESTED, Math.max(...lengthsWithin(timeLeft / 2)));
