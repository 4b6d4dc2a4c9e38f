import type { Feature } from '../core/feature';
import { report } from './report';

export const safety: Feature = { actions: [report] };
