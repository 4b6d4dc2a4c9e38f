import { pick } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import type { Place } from '../../domain';
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
  type Source,
} from '../store';
import { statusOf } from '../store/source';
import { wantPlaces } from './wantPlaces';

/** Its data is null when Google has retired the place. */
export type PlaceSource = Source<Place | null>;

/** Loads these places, and gives a way to look each one up. */
export function usePlaces(placeIds: string[]) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const places = useAppSelector(
    state => pick(state.places.byId, placeIds),
    shallowEqual,
  );
  const loads = useAppSelector(
    state => pick(state.placeLoads, placeIds),
    shallowEqual,
  );

  const retry = () => dispatch(wantPlaces(placeIds));
  const load = useEffectEvent(retry);
  const wanted = placeIds.join();
  useEffect(() => {
    load();
  }, [wanted, isOnline]);

  return (placeId: string): PlaceSource => {
    const progress = loads[placeId];
    const data = progress === 'retired' ? null : places[placeId];
    const problem = typeof progress === 'object' ? progress : undefined;
    return { data, problem, status: statusOf(data, problem, isOnline), retry };
  };
}

/** With no id it waits. */
export const usePlace = (placeId: string | null | undefined) =>
  usePlaces(placeId ? [placeId] : [])(placeId ?? '');

/** What to call a place, whether or not it could be loaded. */
export function placeName({ data }: Pick<PlaceSource, 'data'>) {
  return data === null ? 'A place that’s gone' : (data?.name ?? 'A restaurant');
}
