import type { Feature } from '../core/feature';

export const groups: Feature = {};
