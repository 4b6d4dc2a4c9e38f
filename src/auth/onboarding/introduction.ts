import type { z } from 'zod';
import { displayNameSchema, tastesSchema } from '../../../domain';

export const introductionSchema = tastesSchema.extend({
  displayName: displayNameSchema,
});

export type Introduction = z.infer<typeof introductionSchema>;
