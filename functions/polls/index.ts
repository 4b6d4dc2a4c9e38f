import type { Feature } from '../core/feature';
import { breakPollTie } from './breakPollTie';
import { closeOverduePolls, closePoll } from './closePoll';
import { createPoll } from './createPoll';

export const polls: Feature = {
  actions: [createPoll, closePoll, breakPollTie],
  chores: [closeOverduePolls],
};
