import { deburr, lowerCase } from 'es-toolkit';
import type { Cuisine } from '../../../domain/places/cuisines';
import { isDishName, type DishName } from './dishes';

const cuisineDishes: Record<Cuisine, DishName> = {
  italian: 'pasta',
  japanese: 'sushi',
  mexican: 'taco',
  chinese: 'dumpling',
  indian: 'curry',
  thai: 'chilli',
  pizza: 'pizza',
  burgers: 'burger',
  american: 'hotdog',
  korean: 'bento',
  vietnamese: 'ramen',
  mediterranean: 'olive',
  greek: 'pita',
  'middle eastern': 'falafel',
  french: 'croissant',
  spanish: 'paella',
  seafood: 'lobster',
  steak: 'steak',
  barbecue: 'ribs',
  'latin american': 'tamale',
  african: 'stew',
  vegetarian: 'salad',
  breakfast: 'pancakes',
  sandwiches: 'sandwich',
};

const dishByKind = new Map<string, DishName>([
  ...Object.entries(cuisineDishes),
  ['vegan', 'avocado'],
  ['fast food', 'fries'],
  ['bakery', 'croissant'],
  ['brunch', 'egg'],
  ['coffee', 'cafe'],
  ['bar', 'cocktail'],
  ['pub', 'beer'],
  ['ice cream', 'icecream'],
]);

/** The picture for a cuisine or a narrower kind such as "Ramen", and a plate for anything else. */
export function dishForCuisine(cuisine: string | null | undefined): DishName {
  const kind = lowerCase(deburr(cuisine ?? ''));
  return dishByKind.get(kind) ?? (isDishName(kind) ? kind : 'plate');
}
