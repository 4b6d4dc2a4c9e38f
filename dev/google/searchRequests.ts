import { intersection } from 'es-toolkit';
import { z } from 'zod';
import { foodTypes } from './foodTypes';

export const priceLevelNames = [
  'INEXPENSIVE',
  'MODERATE',
  'EXPENSIVE',
  'VERY_EXPENSIVE',
].map(level => `PRICE_LEVEL_${level}`);

const point = z
  .strictObject({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
  })
  .transform(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));

const circle = z.strictObject({
  circle: z.strictObject({
    center: point,
    radius: z.number().min(0).max(50_000),
  }),
});

const rectangle = z.strictObject({
  rectangle: z
    .strictObject({ low: point, high: point })
    .refine(({ low, high }) => low.lat <= high.lat, 'The rectangle is empty.'),
});

const type = z.enum(foodTypes, 'Unsupported type.');
const types = z.array(type).max(50).default([]);
const locale = {
  languageCode: z.string().optional(),
  regionCode: z.string().optional(),
};

export const nearbyRequest = z
  .strictObject({
    ...locale,
    locationRestriction: circle,
    includedTypes: types,
    excludedTypes: types,
    includedPrimaryTypes: types,
    excludedPrimaryTypes: types,
    maxResultCount: z.number().int().min(1).max(20).default(20),
    rankPreference: z.enum(['POPULARITY', 'DISTANCE']).optional(),
  })
  .refine(
    request =>
      intersection(request.includedTypes, request.excludedTypes).length === 0 &&
      intersection(request.includedPrimaryTypes, request.excludedPrimaryTypes)
        .length === 0,
    'A type is both included and excluded.',
  );

export const textRequest = z
  .strictObject({
    ...locale,
    textQuery: z.string().min(1),
    includedType: type.optional(),
    strictTypeFiltering: z.boolean().optional(),
    openNow: z.boolean().optional(),
    minRating: z.number().min(0).max(5).default(0),
    priceLevels: z.array(z.enum(priceLevelNames)).default([]),
    locationRestriction: rectangle.optional(),
    locationBias: z.union([circle, rectangle]).optional(),
    rankPreference: z.enum(['RELEVANCE', 'DISTANCE']).optional(),
    pageSize: z.number().int().nonnegative().optional(),
    pageToken: z.string().optional(),
  })
  .refine(
    request => !(request.locationBias && request.locationRestriction),
    'Give a bias or a restriction, not both.',
  );

export type NearbyRequest = z.infer<typeof nearbyRequest>;
export type TextRequest = z.infer<typeof textRequest>;
export type Area = z.infer<typeof circle> | z.infer<typeof rectangle>;
