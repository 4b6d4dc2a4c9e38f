import type { ComponentType } from 'react';
import type { Point } from '../../domain';

export interface Locator {
  /** Asks for permission when it has not been given. */
  locate(): Promise<Point | 'denied' | 'unavailable'>;
}

/** Fills its parent with the search centre and radius. Google's terms keep restaurants off it. */
export type RadiusMap = ComponentType<{ center: Point; radiusKm: number }>;
