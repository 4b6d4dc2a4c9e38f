import { z } from 'zod';
import { idSchema } from '../core';

export const visitRequests = {
  /** "I went". */
  claimVisit: z.object({ groupId: idSchema, dinnerId: idSchema }),
};

export interface VisitReplies {
  claimVisit: { isQuestionDue: boolean };
}

export const visitRefusals = {
  dinnerNotHeld: 'That dinner hasn’t happened.',
};
