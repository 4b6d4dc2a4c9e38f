import type { ComponentType } from 'react';
import type { Point } from '../../domain';

export type Fix = Point | 'denied' | 'unavailable';

export interface Locator {
  /** Asks for permission when it has not been given. */
  locate(): Promise<Fix>;
}

/** Fills its parent with the search centre and radius. Google's terms keep restaurants off it. */
export type RadiusMap = ComponentType<{ center: Point; radiusKm: number }>;
