import { readFileSync } from 'node:fs';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { FAST_FOOD, pointSchema } from '../../../domain';
import { diceFor } from './dice';
import { typesFromOsm } from './osmCuisines';
import { periodsFromOsm } from './osmHours';
import {
  madeUpReputation,
  withGeneralTypes,
  type Listing,
  type Town,
} from './town';

const typesOfKind = { restaurant: [], fast_food: [FAST_FOOD], cafe: ['cafe'] };

const extractSchema = z.object({
  city: z.string(),
  timeZone: z.string(),
  center: pointSchema,
  attribution: z.string(),
  licenseUrl: z.string(),
  places: z.array(
    pointSchema.extend({
      id: z.string(),
      name: z.string(),
      kind: z.enum(['restaurant', 'fast_food', 'cafe']),
      cuisines: z.array(z.string()),
      openingHours: z.string().optional(),
      address: z.record(z.string(), z.string()).default({}),
    }),
  ),
});

/** An OpenStreetMap extract. It has no ratings or prices, so those are made up. */
export function readCity(file: string): Town {
  const { city, timeZone, center, attribution, licenseUrl, places } =
    extractSchema.parse(JSON.parse(readFileSync(file, 'utf8')));

  const listings = places.map(
    ({
      id,
      name,
      lat,
      lng,
      kind,
      cuisines,
      openingHours,
      address,
    }): Listing => {
      const types = [...typesFromOsm(cuisines), ...typesOfKind[kind]];
      const street = compact([address.housenumber, address.street]).join(' ');
      return {
        placeId: id,
        name,
        lat,
        lng,
        types: withGeneralTypes(types),
        address: compact([street, address.city ?? city]).join(', '),
        businessStatus: 'OPERATIONAL',
        timeZone,
        periods: openingHours ? periodsFromOsm(openingHours) : undefined,
        attributions: [{ name: attribution, url: licenseUrl }],
        ...madeUpReputation(diceFor(id), types),
      };
    },
  );
  return {
    name: city,
    center,
    credit: `Places ${attribution}. Ratings and prices are samples.`,
    listingsAround: () => listings,
    listing: placeId => listings.find(listing => listing.placeId === placeId),
  };
}
