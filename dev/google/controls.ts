import { z } from 'zod';
import type { Charge } from './billing';

/**
 * `unavailable` is an outage, `refusing` a key that is switched off, and `quota` one that is spent. `slow` never answers.
 * `empty` matches nothing, and `sparse` leaves out all but each place's id, name, position and types.
 */
const googleFaults = [
  'unavailable',
  'refusing',
  'quota',
  'slow',
  'empty',
  'sparse',
] as const;

export type GoogleFault = (typeof googleFaults)[number];

/** The body of `POST /control`. */
export const changeSchema = z
  .strictObject({
    fault: z.enum(googleFaults).nullable(),
    latency: z.number().nonnegative(),
    /** With no photo folder, serve a plain colour as each photo. */
    swatches: z.boolean(),
    resetUsage: z.literal(true),
    /** Every photo name and address given out so far stops working. */
    expirePhotos: z.literal(true),
    retire: z.string(),
  })
  .partial();

export type GoogleChange = z.infer<typeof changeSchema>;

export interface Conditions {
  fault: GoogleFault | null;
  latency: number;
  swatches: boolean;
  photoEdition: number;
  retiredIds: Set<string>;
  charges: Charge[];
}

export const fairConditions = (): Conditions => ({
  fault: null,
  latency: 0,
  swatches: false,
  photoEdition: 0,
  retiredIds: new Set(),
  charges: [],
});

export function applyChange(
  conditions: Conditions,
  { resetUsage, expirePhotos, retire, ...switches }: GoogleChange,
) {
  Object.assign(conditions, switches);
  if (resetUsage) {
    conditions.charges = [];
  }
  if (expirePhotos) {
    conditions.photoEdition += 1;
  }
  if (retire) {
    conditions.retiredIds.add(retire);
  }
}
