import { idSchema, type Done } from '../core';
import { planDaySchema, planKeySchema } from './records';

export const planRequests = {
  deletePlan: planKeySchema,
  /** Gives one date a place of its own. Null hands it back to the plan's. */
  setDatePlace: planDaySchema.extend({
    groupId: idSchema,
    placeId: idSchema.nullable(),
    /** The vote that the place won, if it did. */
    voteId: idSchema.optional(),
  }),
};

export interface PlanReplies {
  deletePlan: Done;
  setDatePlace: Done;
}

export const planRefusals = {
  dateCalledOff: 'This date was skipped or is no longer planned.',
  dateMoved: 'This dinner’s time has just changed. Start the vote again.',
  dateIsVoting: 'This date has a vote running, which will pick its place.',
  nobodyGoing: 'Everyone has said they’re not going, so nobody could vote.',
  notPlanner: 'Only whoever made this plan, or the group’s owner, can do that.',
};
