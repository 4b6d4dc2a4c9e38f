import type { Feature } from '../core/feature';

export const glance: Feature = {};
