import type { Feature } from '../core/feature';

export const premium: Feature = {};
