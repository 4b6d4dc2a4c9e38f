import { compact } from 'es-toolkit';
import type { z } from 'zod';
import { SECOND, type AddressMatch } from '../../domain';
import { failureCodeIn, GoogleFailure, ignoreFailure } from './failure';
import { photosFrom, placeFrom, placeMask, replies } from './replies';
import { bodyOf, RESULTS_PER_SEARCH, type Search } from './searches';

export interface GoogleSettings {
  apiKey: string;
  placesOrigin: string;
  geocodingOrigin: string;
  timeLimit?: number;
  /** Most failures meet a fallback, so this is the only trace of a bad key or a spent quota. */
  onFailure?(code: string): void;
}

export const googleOrigins = {
  placesOrigin: 'https://places.googleapis.com',
  geocodingOrigin: 'https://maps.googleapis.com',
};

const PHOTO_WIDTH_PX = 1080;

const searchMask = placeMask.map(field => `places.${field}`);

/** Places API (New) and the Geocoding API. Whatever goes wrong is thrown as a `GoogleFailure`. */
export function createGoogleClient({
  apiKey,
  placesOrigin,
  geocodingOrigin,
  timeLimit = 5 * SECOND,
  onFailure,
}: GoogleSettings) {
  function fail(code: string): never {
    onFailure?.(code);
    throw new GoogleFailure(code);
  }

  async function ask<Reply>(
    url: string,
    schema: z.ZodType<Reply>,
    request?: RequestInit,
  ) {
    const { ok, body } = await fetch(url, {
      ...request,
      signal: AbortSignal.timeout(timeLimit),
    })
      .then(async response => ({
        ok: response.ok,
        body: (await response.json()) as unknown,
      }))
      // The cause is dropped because it may quote a URL that holds the key.
      .catch(() => fail('NO_ANSWER'));
    const reply = schema.safeParse(body);
    return ok && reply.success ? reply.data : fail(failureCodeIn(body));
  }

  const askPlaces = <Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    mask?: string[],
    body?: object,
  ) =>
    ask(`${placesOrigin}/v1/${path}`, schema, {
      method: body ? 'POST' : 'GET',
      headers: {
        'X-Goog-Api-Key': apiKey,
        ...(mask && { 'X-Goog-FieldMask': mask.join(',') }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });

  // Google answers NOT_FOUND for an id that it has retired, and INVALID_ARGUMENT for one it never issued.
  const askDetails = (placeId: string, mask: string[]) =>
    askPlaces(
      `places/${encodeURIComponent(placeId)}`,
      replies.details,
      mask,
    ).catch(ignoreFailure('NOT_FOUND', 'INVALID_ARGUMENT'));

  return {
    async search(search: Search, now: number) {
      const isNearby = search.method === 'nearby';
      const { places, nextPageToken } = await askPlaces(
        isNearby ? 'places:searchNearby' : 'places:searchText',
        replies.search,
        isNearby ? searchMask : [...searchMask, 'nextPageToken'],
        bodyOf(search),
      );
      return {
        places: compact(places.map(fields => placeFrom(fields, now))),
        nextPageToken,
        hasMore: isNearby
          ? places.length >= RESULTS_PER_SEARCH
          : nextPageToken !== undefined,
      };
    },

    /** Undefined when Google no longer knows the place. */
    async place(placeId: string, now: number) {
      const fields = await askDetails(placeId, placeMask);
      // Google may answer under a newer id, but our records hold the one we asked for.
      return fields && placeFrom({ ...fields, id: placeId }, now);
    },

    /** Photo names expire. Asking for fresh ones is free. */
    async photos(placeId: string) {
      return photosFrom((await askDetails(placeId, ['photos'])) ?? {});
    },

    /** Undefined when the name has expired, and null when there is no picture behind it. */
    photoUrl: (photoRef: string) =>
      askPlaces(
        `${photoRef}/media?maxWidthPx=${PHOTO_WIDTH_PX}&skipHttpRedirect=true`,
        replies.photo,
      ).then(
        ({ photoUri }) => photoUri ?? null,
        ignoreFailure('NOT_FOUND', 'INVALID_ARGUMENT'),
      ),

    async geocode(address: string): Promise<AddressMatch[]> {
      const query = new URLSearchParams({ address, key: apiKey });
      const { status, results } = await ask(
        `${geocodingOrigin}/maps/api/geocode/json?${query}`,
        replies.geocode,
      );
      if (status !== 'OK' && status !== 'ZERO_RESULTS') {
        fail(status);
      }
      return results.map(result => ({
        label: result.formatted_address,
        center: result.geometry.location,
      }));
    },
  };
}

export type GoogleClient = ReturnType<typeof createGoogleClient>;
