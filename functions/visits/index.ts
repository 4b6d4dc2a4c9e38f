import type { Feature } from '../core/feature';

export const visits: Feature = {};
