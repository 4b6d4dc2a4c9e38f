import type { Feature } from '../core/feature';

export const plans: Feature = {};
