import { pick } from 'es-toolkit';
import type { Request } from 'express';
import { isOpenAt } from '../../domain';
import { placeFieldNames } from './billing';
import { ApiError } from './errors';
import { priceLevelNames } from './searchRequests';
import type { Listing } from './towns/town';
import type { World } from './world';

const sparseFields = ['id', 'displayName', 'location', 'types'];

/** The mask's fields of a place, less the `places.` that a search puts before each. */
export function readMask(request: Request, prefix = '', others: string[] = []) {
  const mask = request.header('X-Goog-FieldMask') ?? request.query.fields;
  if (typeof mask !== 'string') {
    throw new ApiError(400, 'FieldMask is a required parameter.');
  }
  const known = [...placeFieldNames.map(field => prefix + field), ...others];
  const paths = mask === '*' ? known : mask.split(',');
  const unknown = paths.find(path => !known.includes(path));
  if (unknown !== undefined) {
    throw new ApiError(
      400,
      `Cannot find matching fields for path '${unknown}'.`,
    );
  }
  return {
    paths,
    fields: placeFieldNames.filter(field => paths.includes(prefix + field)),
  };
}

const unlessEmpty = <Item>(items: Item[] = []) =>
  items.length > 0 ? items : undefined;

/** A listing as Google would send it: only the masked fields, and none that is unknown or empty. */
export function wirePlace(
  { album, conditions, now }: World,
  listing: Listing,
  fields: string[],
) {
  const { placeId, periods, timeZone, priceLevel } = listing;
  const whole: Record<string, unknown> = {
    id: placeId,
    name: `places/${placeId}`,
    displayName: { text: listing.name, languageCode: 'en' },
    types: listing.types,
    primaryType: listing.types[0],
    formattedAddress: listing.address,
    location: { latitude: listing.lat, longitude: listing.lng },
    businessStatus: listing.businessStatus,
    rating: listing.rating,
    userRatingCount: listing.ratingCount,
    priceLevel: priceLevel && priceLevelNames[priceLevel - 1],
    timeZone: timeZone && { id: timeZone },
    regularOpeningHours: periods && {
      openNow: isOpenAt(listing, now()),
      periods: unlessEmpty(periods),
    },
    internationalPhoneNumber: listing.phone,
    websiteUri: listing.website,
    photos: unlessEmpty(
      album(listing).map(({ author, url }, index) => ({
        name: `places/${placeId}/photos/${conditions.photoEdition}-${index}`,
        widthPx: 900,
        heightPx: 900,
        authorAttributions: [{ displayName: author, uri: url }],
        googleMapsUri: url,
      })),
    ),
    attributions: listing.attributions?.map(({ name, url }) => ({
      provider: name,
      providerUri: url,
    })),
  };
  const masked = pick(whole, fields);
  return conditions.fault === 'sparse' ? pick(masked, sparseFields) : masked;
}

export const wirePlaces = (
  world: World,
  listings: Listing[],
  fields: string[],
) => unlessEmpty(listings.map(listing => wirePlace(world, listing, fields)));
