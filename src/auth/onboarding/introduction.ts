import type { z } from 'zod';
import { displayNameSchema, tastesSchema } from '../../../domain';

export const introductionSchema = tastesSchema.extend({
  displayName: displayNameSchema,
});

export type Introduction = z.infer<typeof introductionSchema>;

export const steps = ['Name', 'Cuisines', 'Needs', 'Price'] as const;

export type StepName = (typeof steps)[number];
export type StepRoutes = Record<StepName, undefined>;
