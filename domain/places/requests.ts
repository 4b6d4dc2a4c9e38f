import { z } from 'zod';
import { idSchema, textSchema } from '../core';
import { pointSchema, type Credit, type Place, type Point } from './records';

export const PLACES_PER_LOAD = 20;

export const placeRequests = {
  findAddress: z.object({
    text: textSchema(200, 'Type an address or a neighbourhood'),
  }),
  searchPlaces: z.object({
    text: textSchema(100, 'Type the name of a place'),
    center: pointSchema,
  }),
  loadPlaces: z.object({
    placeIds: z.array(idSchema).min(1).max(PLACES_PER_LOAD),
  }),
  lookUpPhoto: z.object({
    placeId: idSchema,
    index: z.number().int().min(0).max(9),
    /** The address that would not load, so that the server replaces it rather than repeats it. */
    failedUrl: z.string().max(4000).optional(),
  }),
};

export interface AddressMatch {
  label: string;
  center: Point;
}

export interface PlaceReplies {
  findAddress: { matches: AddressMatch[] };
  searchPlaces: { places: Place[] };
  /** An id in neither list could not be loaded just now. */
  loadPlaces: { places: Place[]; retiredIds: string[] };
  /** The credit comes along because a renewed photo may be another author's. */
  lookUpPhoto: { url: string | null; credit?: Credit };
}

export const placeRefusals = {
  googleUnavailable:
    'Google Maps isn’t answering right now. Try again in a moment.',
  addressNotFound: 'We couldn’t find that address. Try adding the town.',
  placeGone: 'One of your own places has closed down. Remove it to carry on.',
};
