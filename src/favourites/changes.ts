import { orderBy } from 'es-toolkit';
import type { FavouriteChange } from '../../domain';
import { parcelQueued, type OutboxItem } from '../store/outbox/outboxSlice';

export const favouriteParcelId = (placeId: string) => `favourite/${placeId}`;

/** A place has one parcel, so only the last tap is sent. */
export const favouriteChanged = (change: FavouriteChange) =>
  parcelQueued({
    id: favouriteParcelId(change.placeId),
    parcel: { kind: 'favourite', ...change },
  });

/** The favourites as they will be once the outbox is empty, newest first. Each has its place's id. */
export function withUnsent(stored: FavouriteChange[], outbox: OutboxItem[]) {
  const unsent = outbox.flatMap(({ parcel, problem }) =>
    parcel.kind === 'favourite' && !problem ? [parcel] : [],
  );
  const latest = new Map(
    [...stored, ...unsent].map(({ placeId, addedAt }) => [placeId, addedAt]),
  );
  return orderBy(
    [...latest].flatMap(([id, addedAt]) =>
      addedAt === null ? [] : [{ id, addedAt }],
    ),
    ['addedAt'],
    ['desc'],
  );
}
