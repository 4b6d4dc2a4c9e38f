import { omit } from 'es-toolkit';
import { Router } from 'express';
import { hashOf } from '../../functions/core/secrets';
import { chargeFor } from './billing';
import { ApiError } from './errors';
import { matchNearby, matchText } from './matching';
import { nearbyRequest, textRequest, type TextRequest } from './searchRequests';
import { readMask, wirePlace, wirePlaces } from './wirePlace';
import type { World } from './world';

const PAGE_SIZE = 20;
const RESULTS_IN_ALL = 60;

const tokenFor = (request: TextRequest, offset: number) =>
  `${offset}-${hashOf(JSON.stringify(omit(request, ['pageSize', 'pageToken'])))}`;

function offsetOf(request: TextRequest) {
  const offset = parseInt(request.pageToken ?? '0', 10);
  if (request.pageToken && request.pageToken !== tokenFor(request, offset)) {
    throw new ApiError(400, 'A page request must match the first request.');
  }
  return offset;
}

export function placeRoutes(world: World) {
  const { town, conditions } = world;

  return Router()
    .post('/v1/places\\:searchNearby', (request, response) => {
      const { fields } = readMask(request, 'places.');
      const search = nearbyRequest.parse(request.body);
      const page = matchNearby(world, search).slice(0, search.maxResultCount);
      conditions.charges.push(chargeFor('Nearby Search', fields));
      response.json({ places: wirePlaces(world, page, fields) });
    })
    .post('/v1/places\\:searchText', (request, response) => {
      const { fields, paths } = readMask(request, 'places.', ['nextPageToken']);
      const search = textRequest.parse(request.body);
      const matches = matchText(world, search).slice(0, RESULTS_IN_ALL);
      const start = offsetOf(search);
      const end = start + Math.min(search.pageSize || PAGE_SIZE, PAGE_SIZE);
      const hasNext = end < matches.length && paths.includes('nextPageToken');
      conditions.charges.push(chargeFor('Text Search', fields));
      response.json({
        places: wirePlaces(world, matches.slice(start, end), fields),
        nextPageToken: hasNext ? tokenFor(search, end) : undefined,
      });
    })
    .get('/v1/places/:placeId', (request, response) => {
      const { fields } = readMask(request);
      const listing = town.listing(request.params.placeId);
      if (!listing || conditions.retiredIds.has(listing.placeId)) {
        throw new ApiError(404, 'The provided Place ID is no longer valid.');
      }
      conditions.charges.push(chargeFor('Place Details', fields));
      response.json(wirePlace(world, listing, fields));
    });
}
