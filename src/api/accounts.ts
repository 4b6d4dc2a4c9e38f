import { collections } from '../../domain';
import { recordFeed } from './feeds';

export const profileFeed = (userId: string) =>
  recordFeed(collections.users(), userId, { keep: true });

export const preferencesFeed = (userId: string) =>
  recordFeed(collections.preferences(), userId, { keep: true });
