import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';
import { serve } from '../stack/serve';
import { emptyAlbum, readAlbum } from './album';
import { usageOf } from './billing';
import {
  applyChange,
  changeSchema,
  fairConditions,
  type GoogleChange,
  type GoogleFault,
} from './controls';
import { answerError, ApiError } from './errors';
import { geocodeRoute } from './geocodeRoute';
import { photoRoutes } from './photoRoutes';
import { placeRoutes } from './placeRoutes';
import { readCity } from './towns/realCity';
import { sampleTown } from './towns/sampleTown';
import { STAND_IN_KEY, type World } from './world';

export interface GoogleStandInOptions {
  /** Any free port, unless given. */
  port?: number;
  /** An OpenStreetMap extract to serve in place of the sample town. */
  city?: string;
  /** A folder of photos with an `index.json`. */
  photos?: string;
  /** The clock by which "open now" is judged. */
  now?(): number;
}

const statusOf = ({ town, conditions }: World) => ({
  town: { name: town.name, center: town.center, credit: town.credit },
  fault: conditions.fault,
  latency: conditions.latency,
  swatches: conditions.swatches,
  usage: usageOf(conditions.charges),
});

/** The reply of `/control`. */

const controlRoute = (world: World) =>
  Router()
    .use(cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/ }))
    .all('/', (request, response) => {
      applyChange(world.conditions, changeSchema.parse(request.body ?? {}));
      response.json(statusOf(world));
    });

const delay =
  ({ conditions }: World): RequestHandler =>
  (_request, _response, next) => {
    if (conditions.fault !== 'slow') {
      setTimeout(next, conditions.latency);
    }
  };

const checkKey =
  ({ conditions }: World): RequestHandler =>
  (request, _response, next) => {
    const key = request.header('X-Goog-Api-Key') ?? request.query.key;
    if (!key) {
      throw new ApiError(403, 'The request is missing an API key.');
    }
    if (key !== STAND_IN_KEY) {
      throw new ApiError(400, 'API key not valid.', 'API_KEY_INVALID');
    }
    if (conditions.fault === 'unavailable') {
      throw new ApiError(503, 'The service is unavailable.');
    }
    if (conditions.fault === 'refusing') {
      throw new ApiError(403, 'The API is switched off.', 'SERVICE_DISABLED');
    }
    if (conditions.fault === 'quota') {
      throw new ApiError(429, 'Quota exceeded.', 'RATE_LIMIT_EXCEEDED');
    }
    next();
  };

/** A local server that speaks Places API (New) and the Geocoding API, with none of Google's content. */
export async function startGoogleStandIn({
  port = 0,
  city,
  photos,
  now = Date.now,
}: GoogleStandInOptions = {}) {
  const world: World = {
    town: city ? readCity(city) : sampleTown,
    album: photos ? readAlbum(photos) : emptyAlbum,
    conditions: fairConditions(),
    now,
  };
  const routes = express()
    .disable('etag')
    .use(express.json())
    .use('/control', controlRoute(world))
    .use(['/v1', '/maps'], delay(world))
    .use('/v1', checkKey(world))
    .use(placeRoutes(world), photoRoutes(world), geocodeRoute(world))
    .use(answerError);
  const { origin, close } = await serve(routes, port);

  const change = (wanted: GoogleChange) =>
    applyChange(world.conditions, wanted);
  return {
    origin,
    apiKey: STAND_IN_KEY,
    town: world.town,
    usage: () => usageOf(world.conditions.charges),
    resetUsage: () => change({ resetUsage: true }),
    setFault: (fault: GoogleFault | null) => change({ fault }),
    setLatency: (latency: number) => change({ latency }),
    setSwatches: (swatches: boolean) => change({ swatches }),
    expirePhotos: () => change({ expirePhotos: true }),
    retire: (placeId: string) => change({ retire: placeId }),
    /** Undoes every control. */
    reset() {
      Object.assign(world.conditions, fairConditions());
    },
    close,
  };
}
