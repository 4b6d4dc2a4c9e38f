import {
  distanceKm,
  hasAnyType,
  isTrading,
  RADIUS_KM,
  roundCenter,
} from '../../domain';
import { defineAction } from '../core/feature';
import { allowances } from './allowances';
import { cachePlaces } from './placeCache';

const MATCHES_SHOWN = 10;
const PREFER_WITHIN_KM = 5;
const eateryTypes = ['food', 'restaurant', 'cafe', 'bar'];

export const searchPlaces = defineAction('searchPlaces', {
  limit: allowances.names,
  async run(server, input) {
    const center = roundCenter(input.center);
    const found = await server.google.search(
      { method: 'name', text: input.text, center, radiusKm: PREFER_WITHIN_KM },
      server.now(),
    );
    const places = found.places
      .filter(
        place =>
          isTrading(place) &&
          hasAnyType(place, eateryTypes) &&
          distanceKm(center, place) <= RADIUS_KM.max,
      )
      .slice(0, MATCHES_SHOWN);
    await cachePlaces(server, places);
    return { places };
  },
});
