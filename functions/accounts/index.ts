import type { Feature } from '../core/feature';

export const accounts: Feature = {};
