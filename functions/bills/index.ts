import type { Feature } from '../core/feature';

export const bills: Feature = {};
