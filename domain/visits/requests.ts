import { z } from 'zod';
import { idSchema, type Done } from '../core';

export const visitRequests = {
  /** "I went". */
  claimVisit: z.object({ groupId: idSchema, dinnerId: idSchema }),
};

export interface VisitReplies {
  claimVisit: Done;
}

export const visitRefusals = {
  dinnerNotHeld: 'That dinner hasn’t happened.',
};
