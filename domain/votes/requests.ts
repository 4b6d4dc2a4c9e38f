import { z } from 'zod';
import type { BallotFailure } from '../ballot/card';
import { filterSchema, type FilterName } from '../ballot/filters';
import type { NeedCounts } from '../ballot/needs';
import { idSchema, timeSchema, type Done } from '../core';
import { pointSchema } from '../places/records';
import { planDayOf, planDaySchema } from '../plans/records';
import { voteKeySchema, voteModes } from './records';

export const VOTE_MINUTES = { min: 10, max: 48 * 60 };
export const MAX_OWN_PLACES = 3;

export const voteRequests = {
  readGroupNeeds: z.object({
    groupId: idSchema,
    date: planDaySchema.optional(),
  }),
  /** The phone makes the vote's id, so a repeated request starts no second vote. */
  startVote: voteKeySchema.extend({
    // An unplanned dinner takes its vote's id, which must not be a planned one's.
    voteId: idSchema.refine(id => !planDayOf(id)),
    /** The date of a plan that the vote is for. Its time replaces `mealAt`. */
    date: planDaySchema.optional(),
    mode: z.enum(voteModes),
    filters: filterSchema,
    center: pointSchema,
    /** A length rather than a time, since the server's clock decides. */
    minutes: z
      .number()
      .int()
      .min(VOTE_MINUTES.min, 'A vote runs for at least 10 minutes')
      .max(VOTE_MINUTES.max, 'A vote runs for at most 48 hours'),
    /** Left out when the meal is now. */
    mealAt: timeSchema.optional(),
    ownPlaceIds: z
      .array(idSchema)
      .max(MAX_OWN_PLACES, 'Add up to 3 places of your own')
      .default([]),
  }),
  /** The starter's Close now; once the deadline has passed, any member's. */
  closeVote: voteKeySchema.extend({
    /** Set by a countdown that reached zero. If the phone is early, nothing happens, even on the starter's. */
    onlyIfDue: z.boolean().default(false),
  }),
  settleVote: voteKeySchema,
  /** Names the winner being given up, so a repeated request switches once. */
  switchToRunnerUp: voteKeySchema.extend({ fromPlaceId: idSchema }),
  announceOnMyWay: z.object({ groupId: idSchema, dinnerId: idSchema }),
};

export type VoteStart =
  | { outcome: 'started' | 'alreadyOpen'; voteId: string }
  | { outcome: 'failed'; failure: BallotFailure }
  | { outcome: 'ownPlaceFiltered'; placeId: string; loosen: FilterName };

export interface VoteReplies {
  readGroupNeeds: { needs: NeedCounts };
  startVote: VoteStart;
  closeVote: Done;
  settleVote: Done;
  switchToRunnerUp: Done;
  announceOnMyWay: Done;
}

export const voteRefusals = {
  voteClosed: 'Vote closed',
  noPlacesMatch: 'No places match—loosen filters',
  mealBeforeDeadline:
    'Voting would end after the meal. Pick a later meal or a shorter vote.',
  mealTooFarOff: 'Pick a meal time within the next year.',
  notStarter: 'Only the person who started this vote can do that.',
  tooLateToSettle:
    'This result stands. A tie can be settled for 10 minutes after the close.',
  someoneOnTheWay: 'Someone’s already on their way, so this result stands.',
  noRunnerUp: 'There’s no other place left on this ballot. Start a new vote.',
  winnerChanged: 'The winner has just changed. Take a look before you switch.',
  voteSuperseded: 'The plan has changed since this vote.',
  noPlaceYet: 'This dinner doesn’t have a place yet.',
  tooEarlyToSetOff: 'It’s a bit early to set off. Say so nearer the time.',
  dinnerOver: 'This dinner is over.',
};
