import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import {
  favouriteFeed,
  FAVOURITES_PER_PAGE,
  favouritesFeed,
} from '../api/favourites';
import { toast } from '../components';
import {
  parcelRemoved,
  serverNow,
  useAppDispatch,
  useAppSelector,
  useFeed,
  useIsOnline,
  useUserId,
} from '../store';
import { favouriteChanged, favouriteParcelId, withUnsent } from './changes';

/**
 * When the place became a favourite, null if it is none, and undefined while the phone cannot tell.
 * All hearts share the list's first page. Only one that may lie beyond it is read by itself.
 */
function useAddedAt(placeId: string) {
  const userId = useUserId();
  const { data } = useFeed(favouritesFeed(userId));
  const listed = data?.find(favourite => favourite.placeId === placeId);
  const isWhole = data && data.length < FAVOURITES_PER_PAGE;
  const mayLieBeyond = data && !listed && !isWhole;
  useFeed(mayLieBeyond ? favouriteFeed(userId, placeId) : undefined);
  const lastHeard = useAppSelector(state => state.places.hearts[placeId]);
  return listed?.addedAt ?? (isWhole ? null : lastHeard);
}

export function useFavourite(placeId: string) {
  const dispatch = useAppDispatch();
  const parcelId = favouriteParcelId(placeId);
  const isOnline = useIsOnline();
  const storedAt = useAddedAt(placeId);
  const unsent = useAppSelector(state =>
    state.outbox.items.find(({ id }) => id === parcelId),
  );
  const [favourite] = withUnsent(
    [{ placeId, addedAt: storedAt ?? null }],
    compact([unsent]),
  );

  const isRefused = unsent?.problem !== undefined;
  useEffect(() => {
    if (isRefused) {
      toast('That favourite didn’t save. Try again.', { tone: 'error' });
      dispatch(parcelRemoved(parcelId));
    }
  }, [dispatch, isRefused, parcelId]);

  const change = (addedAt: number | null) => {
    dispatch(favouriteChanged({ placeId, addedAt }));
  };

  return {
    isFavourite: favourite !== undefined,
    isUnknown: !isOnline && !unsent && storedAt === undefined,
    toggle() {
      if (favourite) {
        change(null);
        toast('Removed from favourites', {
          action: { label: 'Undo', onPress: () => change(favourite.addedAt) },
        });
      } else {
        dispatch((_dispatch, getState) => change(serverNow(getState())));
      }
    },
  };
}
