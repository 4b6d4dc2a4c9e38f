import { isSubset, startCase, uniqBy } from 'es-toolkit';
import { Router } from 'express';
import { distanceKm, type Point } from '../../domain';
import { geocodeCharge } from './billing';
import { plainWords } from './matching';
import type { Town } from './towns/town';
import { STAND_IN_KEY, type World } from './world';

const RESULTS = 3;
const unfindable = /nowhere|^[^aeiou]*$/i;

const result = (label: string, { lat, lng }: Point, isGuess: boolean) => ({
  formatted_address: label,
  place_id: `address_${lat}_${lng}`,
  types: [isGuess ? 'locality' : 'street_address'],
  address_components: [],
  geometry: {
    location: { lat, lng },
    location_type: isGuess ? 'APPROXIMATE' : 'ROOFTOP',
  },
  ...(isGuess && { partial_match: true }),
});

/**
 * The town's own addresses match, and a bare street gives several. Any other text is guessed to be
 * the town's centre, unless it says "nowhere" or has no vowel.
 */
function geocode(town: Town, text: string) {
  const asked = plainWords(text);
  const central = town
    .listingsAround(town.center)
    .filter(({ address }) => isSubset(plainWords(address), asked))
    .sort((a, b) => distanceKm(town.center, a) - distanceKm(town.center, b));
  if (asked.length > 0 && central.length > 0) {
    return uniqBy(central, listing => listing.address)
      .slice(0, RESULTS)
      .map(listing => result(listing.address, listing, false));
  }
  const [street = text] = text.split(',');
  return unfindable.test(text)
    ? []
    : [result(`${startCase(street)}, ${town.name}`, town.center, true)];
}

/** Unlike Places, Geocoding reports its failures with HTTP 200. */
export const geocodeRoute = ({ town, conditions }: World) =>
  Router().get('/maps/api/geocode/json', (request, response) => {
    const { address, key } = request.query;
    const { fault } = conditions;
    const fail = (status: string) => response.json({ status, results: [] });
    if (key !== STAND_IN_KEY || fault === 'refusing') {
      return fail('REQUEST_DENIED');
    }
    if (fault === 'unavailable') {
      return fail('UNKNOWN_ERROR');
    }
    if (fault === 'quota') {
      return fail('OVER_QUERY_LIMIT');
    }
    if (typeof address !== 'string' || !address) {
      return fail('INVALID_REQUEST');
    }
    conditions.charges.push(geocodeCharge);
    const results = fault === 'empty' ? [] : geocode(town, address);
    response.json({
      status: results.length > 0 ? 'OK' : 'ZERO_RESULTS',
      results,
    });
  });
