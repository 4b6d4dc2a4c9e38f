import { z } from 'zod';
import { idSchema } from '../core';
import { voteKeySchema } from '../votes/records';

// ios/Shared/Glance.swift mirrors these schemas, and a test holds the two together.

export const GLANCE_PATH = '/glance';

/** All that a surface needs in order to ask and to answer. */
export const glancePassSchema = z.object({
  endpoint: z.string(),
  token: z.string(),
});

export const glanceCardSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  /** "★ 4.6 · Pizza · $$" */
  facts: z.string(),
  caution: z.string().optional(),
});

export const glanceStandingSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  /** "3 of 4" */
  score: z.string(),
  /** The length of its bar, from 0 to 1. */
  share: z.number(),
});

/** What a surface shows, already in words. */
export const glanceSchema = z.object({
  state: z.enum([
    'noVote',
    'voting',
    'voted',
    'winner',
    'offline',
    'signedOut',
  ]),
  /** The group's name, or the app's. */
  heading: z.string(),
  title: z.string(),
  detail: z.string(),
  /** "3 of 10", "Maya is on the way" */
  progress: z.string().optional(),
  /** Why an answer was not taken: "Vote closed". */
  notice: z.string().optional(),
  /** Must be shown whenever it is there. */
  credit: z.string().optional(),
  /** What a tap opens. */
  link: z.string(),
  /** The same for other people's devices. */
  webLink: z.string().optional(),
  vote: voteKeySchema.optional(),
  /** Only while the vote is open. */
  deadline: z.number().optional(),
  /** When to ask again, if nothing says so sooner. */
  refreshAt: z.number().optional(),
  /** Its group or "New votes" is switched off, so it must not put itself on the Lock Screen. */
  isMuted: z.boolean().optional(),
  /** The card that awaits a yes or a no. */
  card: glanceCardSchema.optional(),
  /** The places that await an order, as the draft has them. */
  ranking: z.array(glanceCardSchema),
  standings: z.array(glanceStandingSchema),
});

export const swipeAnswerSchema = voteKeySchema.extend({
  placeId: idSchema,
  isYes: z.boolean(),
});

export const rankingAnswerSchema = voteKeySchema.extend({
  ranking: z.array(idSchema).max(100),
});

export const glanceAnswerSchema = z.union([
  swipeAnswerSchema,
  rankingAnswerSchema,
]);

export type GlancePass = z.infer<typeof glancePassSchema>;
export type GlanceCard = z.infer<typeof glanceCardSchema>;
export type GlanceStanding = z.infer<typeof glanceStandingSchema>;
export type Glance = z.infer<typeof glanceSchema>;
export type SwipeAnswer = z.infer<typeof swipeAnswerSchema>;
export type GlanceAnswer = z.infer<typeof glanceAnswerSchema>;
