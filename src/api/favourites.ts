import { collections, type FavouriteChange } from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { deleteRecord, writeRecord } from './records';

export const FAVOURITES_PER_PAGE = 10;

export const favouritesFeed = (userId: string) =>
  listFeed(collections.favourites(userId), {
    orderBy: ['addedAt', 'desc'],
    pageSize: FAVOURITES_PER_PAGE,
    keep: true,
  });

export const favouriteFeed = (userId: string, placeId: string) =>
  recordFeed(collections.favourites(userId), placeId);

/** Safe to repeat. */
export function sendFavourite(
  backend: Backend,
  userId: string,
  { placeId, addedAt }: FavouriteChange,
) {
  const favourites = collections.favourites(userId);
  return addedAt === null
    ? deleteRecord(backend, favourites, placeId)
    : writeRecord(backend, favourites, placeId, { userId, placeId, addedAt });
}
