import { z } from 'zod';
import { idSchema, type Done } from '../core';

export const visitRequests = {
  /** "I went", to a group's dinner. */
  claimVisit: z.object({ groupId: idSchema, dinnerId: idSchema }),
  /** "I went today", on a place's page. */
  addVisit: z.object({ placeId: idSchema }),
};

export interface VisitReplies {
  claimVisit: Done;
  addVisit: { visitId: string };
}

export const visitRefusals = {
  dinnerNotHeld: 'That dinner hasn’t happened.',
};
