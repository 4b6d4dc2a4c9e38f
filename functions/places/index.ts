import type { Feature } from '../core/feature';

export const places: Feature = {};
