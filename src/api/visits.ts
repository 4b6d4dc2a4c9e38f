import { collections } from '../../domain';
import { recordFeed } from './feeds';

export const placeTotalsFeed = (placeId: string) =>
  recordFeed(collections.placeTotals(), placeId);
