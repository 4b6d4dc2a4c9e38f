import type { Feature } from '../core/feature';

export const picks: Feature = {};
