import { DAY } from '../core';
import type { Lesson, VoterLesson } from './records';

/** Something that a person did about one place, outside a vote. */
export type Trace = { placeId: string; at: number } & (
  | { kind: 'review'; stars: number }
  | { kind: 'favourite' | 'visit' | 'dismissal' }
);

export type PastBallot = VoterLesson & Pick<Lesson, 'at' | 'mode'>;

export interface DiningHistory {
  ballots: PastBallot[];
  traces: Trace[];
}

const HALF_LIFE = 90 * DAY;

/** On the scale where one swipe weighs 1. A visit may have been the group's choice, so it says least. */
const opinions = {
  favourite: { liking: 1, weight: 3 },
  visit: { liking: 0.5, weight: 1 },
  dismissal: { liking: -1, weight: 2 },
};
const REVIEW_WEIGHT = 3;

export const freshnessOf = (at: number, now: number) =>
  0.5 ** (Math.max(now - at, 0) / HALF_LIFE);

export function opinionIn(trace: Trace, now: number) {
  const { liking, weight } =
    trace.kind === 'review'
      ? { liking: (trace.stars - 3) / 2, weight: REVIEW_WEIGHT }
      : opinions[trace.kind];
  return { liking, weight: weight * freshnessOf(trace.at, now) };
}

export const pastBallotsOf = (
  userId: string,
  lessons: Lesson[],
): PastBallot[] =>
  lessons.flatMap(({ at, mode, voters: { [userId]: mine } }) =>
    mine ? [{ at, mode, ...mine }] : [],
  );
