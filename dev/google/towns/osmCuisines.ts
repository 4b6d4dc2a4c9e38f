import { snakeCase } from 'es-toolkit';
import { foodTypeNamed } from '../foodTypes';

/** Where OpenStreetMap's word is not Google's. */
const googleWords = new Map(
  Object.entries({
    arab: 'middle_eastern',
    bbq: 'barbecue',
    bubble_tea: 'tea_house',
    burger: 'hamburger',
    curry: 'indian',
    fish: 'seafood',
    gyros: 'gyro',
    hotpot: 'hot_pot',
    italian_pizza: 'pizza',
    new_american: 'american',
    pancake: 'breakfast',
    pasta: 'italian',
    pho: 'vietnamese',
    poke: 'hawaiian',
    southern: 'soul_food',
    souvlaki: 'greek',
    steak: 'steak_house',
    tacos: 'taco',
    tea: 'tea_house',
    wings: 'chicken_wings',
  }),
);

export const typesFromOsm = (cuisines: string[]) =>
  cuisines
    .map(cuisine => snakeCase(cuisine))
    .flatMap(word => foodTypeNamed(googleWords.get(word) ?? word) ?? []);
