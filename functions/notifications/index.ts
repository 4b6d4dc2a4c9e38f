import type { Feature } from '../core/feature';
import { announceMessage } from './announceMessage';
import { nudge } from './nudge';
import { askAfterDinner, sendLastCalls } from './reminders';

export const notifications: Feature = {
  actions: [nudge],
  triggers: [announceMessage],
  chores: [sendLastCalls, askAfterDinner],
};
