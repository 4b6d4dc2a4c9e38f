import { DAY } from '../../domain';
import type { RateLimit } from '../core/rateLimit';

const daily = (max: number, what: string): RateLimit => ({
  max,
  per: DAY,
  message: `That’s all the ${what} for today. Try again tomorrow.`,
});

/** What one person may ask of Google. Whatever the cache answers is not counted. */
export const allowances = {
  addresses: daily(60, 'address searches'),
  names: daily(60, 'place searches'),
  details: daily(200, 'places we can look up'),
  photos: daily(300, 'photos we can look up'),
};
