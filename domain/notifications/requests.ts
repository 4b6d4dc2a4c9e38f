import type { Done } from '../core';
import { voteKeySchema } from '../votes/records';

export const notificationRequests = {
  /** Reminds those who have not voted. Only a vote's first nudge does anything. */
  nudge: voteKeySchema,
};

export interface NotificationReplies {
  nudge: Done;
}
