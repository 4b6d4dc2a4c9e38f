import { z } from 'zod';
import { tastesSchema } from '../accounts/records';
import type { BallotCard } from '../ballot/card';
import { idSchema, timeSchema, type Done } from '../core';
import { pointSchema } from '../places/records';
import type { Insights } from './insights';
import type { GroupPicks } from './pickForGroup';

/** The tastes are part of the question, so a phone never shows an answer from before a new allergy. */
const dinerSchema = z.object({ center: pointSchema, tastes: tastesSchema });

export const pickRequests = {
  suggestTonight: dinerSchema.extend({ mealAt: timeSchema }),
  suggestForMe: dinerSchema,
  dismissPick: z.object({ placeId: idSchema, isDismissed: z.boolean() }),
  suggestForGroup: z.object({ groupId: idSchema, center: pointSchema }),
  readInsights: z.object({ groupId: idSchema }),
};

export interface PickReplies {
  /** The first three, then each "More options". */
  suggestTonight: { rounds: BallotCard[][] };
  suggestForMe: { cards: BallotCard[]; hasHistory: boolean };
  dismissPick: Done;
  suggestForGroup: GroupPicks;
  readInsights: Insights;
}
