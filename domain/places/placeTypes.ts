import type { Place } from './records';

export const FAST_FOOD = 'fast_food_restaurant';

/** Most of Google's food types are a word and `_restaurant`: `restaurants('sushi ramen')`. */
export const restaurants = (words: string) =>
  words.split(' ').map(word => `${word}_restaurant`);

export const hasAnyType = (place: Pick<Place, 'types'>, types: string[]) =>
  place.types.some(type => types.includes(type));

export const isFastFood = (place: Pick<Place, 'types'>) =>
  place.types.includes(FAST_FOOD);

export const isTrading = ({
  businessStatus = 'OPERATIONAL',
}: Pick<Place, 'businessStatus'>) => businessStatus === 'OPERATIONAL';
