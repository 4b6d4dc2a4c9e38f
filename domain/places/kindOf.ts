import { startCase, upperFirst } from 'es-toolkit';
import { restaurants } from './placeTypes';
import type { Place } from './records';

const ownWords: Record<string, string> = {
  hamburger_restaurant: 'Burgers',
  taco_restaurant: 'Tacos',
  burrito_restaurant: 'Burritos',
  dumpling_restaurant: 'Dumplings',
  gyro_restaurant: 'Gyros',
  chinese_noodle_restaurant: 'Noodles',
  noodle_shop: 'Noodles',
  japanese_izakaya_restaurant: 'Izakaya',
  korean_barbecue_restaurant: 'Korean BBQ',
  fish_and_chips_restaurant: 'Fish and chips',
  southwestern_us_restaurant: 'Southwestern',
  tex_mex_restaurant: 'Tex-Mex',
  steak_house: 'Steak',
  sandwich_shop: 'Sandwiches',
  salad_shop: 'Salads',
  kebab_shop: 'Kebabs',
  bagel_shop: 'Bagels',
  deli: 'Deli',
  diner: 'Diner',
};

/** These say less about the food, so they name a place only when nothing else does. */
const broadTypes = [
  ...restaurants('fast_food fine_dining family buffet halal asian european'),
  'bistro',
  'gastropub',
  'bakery',
  'cafe',
  'coffee_shop',
  'dessert_shop',
  'donut_shop',
  'ice_cream_shop',
  'tea_house',
  'food_court',
  'bar_and_grill',
  'wine_bar',
  'pub',
  'bar',
];

const stem = (type: string) => type.replace(/_restaurant$/, '');

/** The short word on a card: "Ramen". */
export function kindOf({ types }: Pick<Place, 'types'>) {
  const telling = types.find(
    type =>
      type in ownWords || (stem(type) !== type && !broadTypes.includes(type)),
  );
  if (telling) {
    return ownWords[telling] ?? startCase(stem(telling));
  }
  const broad = types.find(type => broadTypes.includes(type)) ?? 'restaurant';
  return upperFirst(stem(broad).replaceAll('_', ' '));
}
