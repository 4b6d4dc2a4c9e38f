import type { Feature } from '../core/feature';
import { copyNameToReviews } from './copyNameToReviews';

export const reviews: Feature = { triggers: [copyNameToReviews] };
