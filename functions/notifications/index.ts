import type { Feature } from '../core/feature';

export const notifications: Feature = {};
