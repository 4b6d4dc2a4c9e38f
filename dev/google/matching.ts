import { memoize, sortBy } from 'es-toolkit';
import { distanceKm, hasAnyType, isOpenAt, type Point } from '../../domain';
import {
  priceLevelNames,
  type Area,
  type NearbyRequest,
  type TextRequest,
} from './searchRequests';
import type { Listing } from './towns/town';
import type { World } from './world';

const degreesEast = (from: Point, to: Point) => (to.lng - from.lng + 360) % 360;

function centerOf(area: Area): Point {
  if ('circle' in area) {
    return area.circle.center;
  }
  const { low, high } = area.rectangle;
  const lng = low.lng + degreesEast(low, high) / 2;
  return { lat: (low.lat + high.lat) / 2, lng: lng > 180 ? lng - 360 : lng };
}

function isInside(point: Point, area: Area) {
  if ('circle' in area) {
    return distanceKm(area.circle.center, point) * 1000 <= area.circle.radius;
  }
  const { low, high } = area.rectangle;
  return (
    point.lat >= low.lat &&
    point.lat <= high.lat &&
    degreesEast(low, point) <= degreesEast(low, high)
  );
}

export const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const wordsAbout = memoize(({ name, types }: Listing) =>
  plainWords(`${name} ${types.join(' ')}`),
);

/** Every word must be in the name or the types. Google is cleverer, so this errs toward finding less. */
function isAbout(listing: Listing, query: string[]) {
  const words = wordsAbout(listing);
  return (
    query.length > 0 &&
    query.every(asked => words.some(word => word.includes(asked)))
  );
}

const listed = ({ town, conditions }: World, center: Point) =>
  conditions.fault === 'empty'
    ? []
    : town
        .listingsAround(center)
        .filter(listing => !conditions.retiredIds.has(listing.placeId));

/** Popularity is how many people rated a place. It knows nothing of who is asking. */
const ranked = (listings: Listing[], center: Point, preference?: string) =>
  sortBy(listings, [
    listing =>
      preference === 'DISTANCE'
        ? distanceKm(center, listing)
        : -(listing.ratingCount ?? 0),
  ]);

const fitsTypes = (types: string[], included: string[], excluded: string[]) =>
  (included.length === 0 || hasAnyType({ types }, included)) &&
  !hasAnyType({ types }, excluded);

export function matchNearby(world: World, request: NearbyRequest) {
  const center = centerOf(request.locationRestriction);
  const matches = listed(world, center).filter(
    listing =>
      fitsTypes(listing.types, request.includedTypes, request.excludedTypes) &&
      fitsTypes(
        listing.types.slice(0, 1),
        request.includedPrimaryTypes,
        request.excludedPrimaryTypes,
      ) &&
      isInside(listing, request.locationRestriction),
  );
  return ranked(matches, center, request.rankPreference);
}

export function matchText(world: World, request: TextRequest) {
  const { includedType, locationRestriction, locationBias, priceLevels } =
    request;
  const area = locationRestriction ?? locationBias;
  const center = area ? centerOf(area) : world.town.center;
  const query = plainWords(request.textQuery).map(word =>
    word.replace(/(?<=...)e?s$/, ''),
  );
  const minRating = Math.ceil(request.minRating * 2) / 2;
  const prices = priceLevels.map(level => priceLevelNames.indexOf(level) + 1);
  const onlyType = request.strictTypeFiltering && includedType;

  const matches = listed(world, center).filter(
    listing =>
      (!locationRestriction || isInside(listing, locationRestriction)) &&
      (!onlyType || listing.types.includes(onlyType)) &&
      (listing.rating ?? 0) >= minRating &&
      (prices.length === 0 || prices.includes(listing.priceLevel ?? 0)) &&
      isAbout(listing, query) &&
      (!request.openNow || isOpenAt(listing, world.now())),
  );
  return sortBy(ranked(matches, center, request.rankPreference), [
    listing => Number(locationBias ? !isInside(listing, locationBias) : 0),
  ]);
}
