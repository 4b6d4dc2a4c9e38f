import { memoize, snakeCase, startCase } from 'es-toolkit';
import { hasAnyType, restaurants } from './placeTypes';
import type { Place } from './records';

export const cuisines = [
  'italian',
  'japanese',
  'mexican',
  'chinese',
  'indian',
  'thai',
  'pizza',
  'burgers',
  'american',
  'korean',
  'vietnamese',
  'mediterranean',
  'greek',
  'middle eastern',
  'french',
  'spanish',
  'seafood',
  'steak',
  'barbecue',
  'latin american',
  'african',
  'vegetarian',
  'breakfast',
  'sandwiches',
] as const;

export type Cuisine = (typeof cuisines)[number];

/** Google's types for each cuisine: its own first, then its sub-types. */
const cuisineTypes: Record<Cuisine, string[]> = {
  italian: restaurants('italian'),
  japanese: restaurants(
    'japanese sushi ramen japanese_curry japanese_izakaya tonkatsu yakiniku yakitori',
  ),
  mexican: restaurants('mexican taco burrito tex_mex'),
  chinese: restaurants(
    'chinese cantonese chinese_noodle dim_sum dumpling hot_pot taiwanese',
  ),
  indian: restaurants('indian north_indian south_indian'),
  thai: restaurants('thai'),
  pizza: restaurants('pizza'),
  burgers: restaurants('hamburger'),
  american: [
    ...restaurants('american californian cajun soul_food southwestern_us'),
    'diner',
  ],
  korean: restaurants('korean korean_barbecue'),
  vietnamese: restaurants('vietnamese'),
  mediterranean: restaurants('mediterranean'),
  greek: restaurants('greek gyro'),
  'middle eastern': [
    ...restaurants(
      'middle_eastern lebanese turkish persian israeli afghani falafel shawarma',
    ),
    'kebab_shop',
  ],
  french: restaurants('french'),
  spanish: restaurants('spanish tapas basque'),
  seafood: restaurants('seafood oyster_bar fish_and_chips'),
  steak: ['steak_house'],
  barbecue: restaurants('barbecue'),
  'latin american': restaurants(
    'latin_american south_american peruvian brazilian argentinian colombian chilean cuban',
  ),
  african: restaurants('african ethiopian moroccan'),
  vegetarian: restaurants('vegetarian vegan'),
  breakfast: [...restaurants('breakfast brunch'), 'bagel_shop'],
  sandwiches: ['sandwich_shop', 'deli'],
};

/** A word that the table lacks, such as "ramen", stands for Google's type of that name. */
export const typesOfCuisine = memoize((cuisine: string): string[] => {
  const word = snakeCase(cuisine);
  const listed = cuisines.find(name =>
    [word, `${word}s`].includes(snakeCase(name)),
  );
  return listed
    ? cuisineTypes[listed]
    : [`${word}_restaurant`, `${word}_shop`, word];
});

export const servesCuisine = (place: Pick<Place, 'types'>, cuisine: string) =>
  hasAnyType(place, typesOfCuisine(cuisine));

export const servesAnyCuisine = (
  place: Pick<Place, 'types'>,
  wanted: readonly string[],
) => wanted.some(cuisine => servesCuisine(place, cuisine));

/** The cuisine of the place's main type comes first. */
export const cuisinesOf = ({ types }: Pick<Place, 'types'>): Cuisine[] => [
  ...new Set(
    types.flatMap(type =>
      cuisines.filter(cuisine => cuisineTypes[cuisine].includes(type)),
    ),
  ),
];

export const cuisineLabel = (cuisine: string) => startCase(cuisine);
