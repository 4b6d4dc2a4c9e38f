import { z } from 'zod';
import { idSchema, type Done } from '../core';

export const reportReasons = ['spam', 'abuse', 'offensive', 'other'] as const;

export type ReportReason = (typeof reportReasons)[number];

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('message'),
    groupId: idSchema,
    messageId: idSchema,
  }),
  z.object({
    kind: z.literal('review'),
    placeId: idSchema,
    authorId: idSchema,
  }),
]);

export type ReportSubject = z.infer<typeof subjectSchema>;

export const safetyRequests = {
  report: z.object({ subject: subjectSchema, reason: z.enum(reportReasons) }),
};

export interface SafetyReplies {
  report: Done;
}

export const safetyRefusals = {
  ownWords: 'You wrote this, so you can delete it yourself.',
};
