import { z } from 'zod';
import { collectionAt, HOUR } from '../core';

/** How long Google's content is kept. It outlasts the longest vote. */
export const PLACE_LIFETIME = 72 * HOUR;

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Point = z.infer<typeof pointSchema>;

export interface WeekTime {
  /** 0 is Sunday. */
  day: number;
  hour: number;
  minute: number;
}

/** In the place's own time zone. A period with no close is always open. */
export interface OpeningPeriod {
  open: WeekTime;
  close?: WeekTime;
}

export interface Credit {
  name: string;
  url?: string;
}

export interface Place extends Point {
  placeId: string;
  name: string;
  address: string;
  /** Google's types, the main one first. */
  types: string[];
  /** Google's word. Anything but `OPERATIONAL` is closed for good or for now. */
  businessStatus?: string;
  priceLevel?: number;
  rating?: number;
  ratingCount?: number;
  timeZone?: string;
  periods?: OpeningPeriod[];
  phone?: string;
  website?: string;
  photoRefs: string[];
  /** In the order of `photoRefs`. */
  photoCredits?: Credit[];
  /** The photos already looked up, by their position in `photoRefs`. */
  photoUrls?: Record<number, string>;
  attributions?: Credit[];
  fetchedAt: number;
}

export interface CachedPlace extends Place {
  /** When each photo last had its second look-up, by its position in `photoRefs`. */
  photosRetriedAt?: Record<number, number>;
  purgeAt: number;
}

export const placeCollections = {
  places: () => collectionAt<CachedPlace>('places'),
};
