import { countBy, sumBy } from 'es-toolkit';
import { ApiError } from './errors';

/** Google's tiers, cheapest first, with list prices in dollars per 1,000 requests. */
const tiers = [
  {
    name: 'IDs Only',
    search: 0,
    details: 0,
    fields: 'id name attributions photos',
  },
  {
    name: 'Essentials',
    search: 32,
    details: 5,
    fields: 'location formattedAddress types',
  },
  {
    name: 'Pro',
    search: 32,
    details: 17,
    fields:
      'displayName businessStatus primaryType googleMapsUri utcOffsetMinutes timeZone',
  },
  {
    name: 'Enterprise',
    search: 35,
    details: 20,
    fields:
      'rating userRatingCount priceLevel priceRange regularOpeningHours currentOpeningHours nationalPhoneNumber internationalPhoneNumber websiteUri',
  },
  {
    name: 'Enterprise + Atmosphere',
    search: 40,
    details: 25,
    fields: 'servesVegetarianFood reviews goodForGroups dineIn reservable',
  },
].map(tier => ({ ...tier, fields: tier.fields.split(' ') }));

export const placeFieldNames = tiers.flatMap(tier => tier.fields);

export interface Charge {
  kind: 'searches' | 'details' | 'photos' | 'geocodes';
  sku: string;
  perThousand: number;
}

export const photoCharge: Charge = {
  kind: 'photos',
  sku: 'Place Photos',
  perThousand: 7,
};
export const geocodeCharge: Charge = {
  kind: 'geocodes',
  sku: 'Geocoding',
  perThousand: 5,
};

/** The dearest field in the mask sets the price. */
export function chargeFor(
  call: 'Text Search' | 'Nearby Search' | 'Place Details',
  fields: string[],
): Charge {
  const isDetails = call === 'Place Details';
  const dearest = tiers.findLastIndex(tier =>
    tier.fields.some(field => fields.includes(field)),
  );
  const isAtLeastPro =
    call === 'Nearby Search' ||
    (!isDetails && (dearest > 0 || fields.includes('photos')));
  const tier = tiers[isAtLeastPro ? Math.max(dearest, 2) : dearest];
  if (!tier) {
    throw new ApiError(400, 'The field mask names no field of a place.');
  }
  return {
    kind: isDetails ? 'details' : 'searches',
    sku: `${call} ${tier.name}`,
    perThousand: isDetails ? tier.details : tier.search,
  };
}

export function usageOf(charges: Charge[]) {
  const count = (kind: Charge['kind']) =>
    charges.filter(charge => charge.kind === kind).length;
  return {
    searches: count('searches'),
    details: count('details'),
    photos: count('photos'),
    geocodes: count('geocodes'),
    bySku: countBy(charges, charge => charge.sku),
    dollars: sumBy(charges, charge => charge.perThousand) / 1000,
  };
}
