import { z } from 'zod';
import { cuisines } from '../places/cuisines';

export const RADIUS_KM = { min: 0.5, max: 25 };

export const priceSchema = z.number().int().min(1).max(4);

export const filterSchema = z
  .object({
    cuisines: z.array(z.enum(cuisines)).max(cuisines.length),
    priceMin: priceSchema,
    priceMax: priceSchema,
    minRating: z.number().min(0).max(5),
    radiusKm: z.number().min(RADIUS_KM.min).max(RADIUS_KM.max),
    openNow: z.boolean(),
    fastFood: z.enum(['include', 'exclude', 'only']),
  })
  .refine(
    ({ priceMin, priceMax }) => priceMin <= priceMax,
    'The lowest price is above the highest',
  );

export type Filter = z.infer<typeof filterSchema>;

export const filterNames = [
  'cuisines',
  'price',
  'rating',
  'fastFood',
  'distance',
  'openNow',
] as const;

export type FilterName = (typeof filterNames)[number];

export const defaultFilters: Filter = {
  cuisines: [],
  priceMin: 1,
  priceMax: 4,
  minRating: 0,
  radiusKm: 2,
  openNow: true,
  fastFood: 'include',
};
