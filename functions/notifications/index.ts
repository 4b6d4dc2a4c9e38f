import type { Feature } from '../core/feature';
import { nudge } from './nudge';

export const notifications: Feature = { actions: [nudge] };
