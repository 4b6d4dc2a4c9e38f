import type { Feature } from '../core/feature';

export const reviews: Feature = {};
