import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, pointSchema, type Credit, type Place } from '../../domain';

const PHOTOS_KEPT = 5;

/** Our levels 1 to 4. Google numbers them 2 to 5, so they go by name. */
export const priceLevels = [
  'PRICE_LEVEL_INEXPENSIVE',
  'PRICE_LEVEL_MODERATE',
  'PRICE_LEVEL_EXPENSIVE',
  'PRICE_LEVEL_VERY_EXPENSIVE',
];

/** Google may leave out any field, and one that we cannot read counts as left out. */
const maybe = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);

const link = maybe(
  z
    .string()
    .transform(url => url.replace(/^\/\//, 'https://'))
    .pipe(z.url({ protocol: /^https?$/ })),
);

const weekTime = z.object({
  day: z.number().default(0),
  hour: z.number().default(0),
  minute: z.number().default(0),
});

const photo = z.object({
  name: z.string().regex(/^places\/[\w-]+\/photos\/[\w-]+$/),
  googleMapsUri: link,
  authorAttributions: maybe(
    z.array(z.object({ displayName: z.string(), uri: link })),
  ),
});

const placeFields = z.object({
  id: maybe(idSchema),
  displayName: maybe(z.object({ text: z.string() })),
  location: maybe(
    z.object({
      latitude: z.number().default(0),
      longitude: z.number().default(0),
    }),
  ),
  formattedAddress: maybe(z.string()),
  types: maybe(z.array(z.string())),
  primaryType: maybe(z.string()),
  businessStatus: maybe(z.string()),
  priceLevel: maybe(z.string()),
  rating: maybe(z.number().min(1).max(5)),
  userRatingCount: maybe(z.number()),
  timeZone: maybe(z.object({ id: z.string() })),
  regularOpeningHours: maybe(
    z.object({
      periods: z
        .array(z.object({ open: weekTime, close: weekTime.optional() }))
        .default([]),
    }),
  ),
  internationalPhoneNumber: maybe(z.string()),
  websiteUri: link,
  photos: maybe(z.array(photo)),
  attributions: maybe(
    z.array(z.object({ provider: z.string(), providerUri: link })),
  ),
});

/** We ask for exactly what we read. All of it is within Google's Enterprise price. */
export const placeMask = Object.keys(placeFields.shape);

const creditFor = ({
  authorAttributions: authors = [],
  googleMapsUri,
}: z.infer<typeof photo>): Credit => ({
  name: authors.map(author => author.displayName).join(', ') || 'Google Maps',
  url: googleMapsUri ?? authors[0]?.uri,
});

export function photosFrom({ photos = [] }: z.infer<typeof placeFields>) {
  const kept = photos.slice(0, PHOTOS_KEPT);
  return {
    photoRefs: kept.map(({ name }) => name),
    photoCredits: kept.map(creditFor),
  };
}

/** A place with no id, name or position is of no use to a ballot. */
export function placeFrom(
  fields: z.infer<typeof placeFields>,
  fetchedAt: number,
): Place | undefined {
  const { id, displayName, location, types = [] } = fields;
  if (!id || !displayName || !location) {
    return undefined;
  }
  return {
    placeId: id,
    name: displayName.text,
    lat: location.latitude,
    lng: location.longitude,
    address: fields.formattedAddress ?? '',
    types: uniq(compact([fields.primaryType, ...types])),
    businessStatus: fields.businessStatus,
    priceLevel: priceLevels.indexOf(fields.priceLevel ?? '') + 1 || undefined,
    rating: fields.rating,
    ratingCount: fields.userRatingCount,
    timeZone: fields.timeZone?.id,
    periods: fields.regularOpeningHours?.periods,
    phone: fields.internationalPhoneNumber,
    website: fields.websiteUri,
    ...photosFrom(fields),
    attributions: fields.attributions?.map(({ provider, providerUri }) => ({
      name: provider,
      url: providerUri,
    })),
    fetchedAt,
  };
}

export const replies = {
  search: z.object({
    places: z.array(placeFields).default([]),
    nextPageToken: z.string().optional(),
  }),
  details: placeFields,
  photo: z.object({ photoUri: link }),
  geocode: z.object({
    status: z.string(),
    results: z
      .array(
        z.object({
          formatted_address: z.string(),
          geometry: z.object({ location: pointSchema }),
        }),
      )
      .default([]),
  }),
  error: z.object({
    error: z.object({
      status: z.string(),
      details: z.array(z.object({ reason: z.string().optional() })).default([]),
    }),
  }),
};
