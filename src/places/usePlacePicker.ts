import { CommonActions } from '@react-navigation/native';
import { union, without } from 'es-toolkit';
import { useState } from 'react';
import { distanceKm, HOUR, type Place } from '../../domain';
import { useSearchCenter } from '../location';
import { useAnswer, useAppDispatch } from '../store';
import type { ScreenProps } from '../types/navigation';
import { placesLearned } from './placeCache';

export function usePlacePicker({
  navigation,
  route,
}: ScreenProps<'PickPlaces'>) {
  const { openerKey, ownPlaceIds: pickedIds, max } = route.params;
  const dispatch = useAppDispatch();
  const where = useSearchCenter();
  const { center } = where;
  const [text, setText] = useState('');
  const query = text && center ? { text, center } : undefined;
  const found = useAnswer('searchPlaces', query, { freshFor: HOUR });

  // The opener hears of each change, so any way of going back keeps the picks.
  function setPicked(ownPlaceIds: string[]) {
    const change = CommonActions.setParams({ ownPlaceIds });
    navigation.dispatch(change);
    navigation.dispatch({ ...change, source: openerKey });
  }

  return {
    where,
    pickedIds,
    isFull: max > 1 && pickedIds.length >= max,
    found: query && found,
    withDistance: (place: Place) => ({
      ...place,
      distanceKm: center && distanceKm(center, place),
    }),

    search(typed: string) {
      setText(typed);
      where.requireCenter();
    },

    clearSearch: () => setText(''),

    open(place: Place) {
      dispatch(placesLearned([place]));
      navigation.navigate('Place', { placeId: place.placeId });
    },

    add(place: Place) {
      dispatch(placesLearned([place]));
      setPicked(union(pickedIds, [place.placeId]).slice(-max));
      if (max === 1) {
        navigation.goBack();
      }
    },

    remove: (placeId: string) => setPicked(without(pickedIds, placeId)),
  };
}
