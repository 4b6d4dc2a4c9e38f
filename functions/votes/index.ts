import type { Feature } from '../core/feature';

export const votes: Feature = {};
