import { typesOfCuisine } from '../places/cuisines';
import { hasAnyType, restaurants } from '../places/placeTypes';
import type { Place } from '../places/records';
import type { Caution } from './card';
import { nameNeeds, needsIn, type Need, type NeedCounts } from './needs';

interface NeedTypes {
  /** The menu is built on what the person must avoid. */
  conflict: string[];
  /** It is common on the menu. */
  warning: string[];
  /** Google lists the place under the diet itself. */
  caters?: string[];
}

const shellfish = restaurants('seafood oyster_bar');
const fish = restaurants('seafood fish_and_chips');
const meat = [
  ...restaurants(
    'barbecue korean_barbecue yakiniku yakitori tonkatsu chicken chicken_wings hot_dog',
  ),
  'steak_house',
  'hot_dog_stand',
];
const meatAndFish = [...meat, ...shellfish, ...fish];
const mostlyMeat = [
  ...restaurants('hamburger sushi ramen gyro shawarma brazilian argentinian'),
  'kebab_shop',
];
const pork = restaurants('barbecue ramen dim_sum german bavarian hot_dog');
const baking = ['bakery', 'pastry_shop', 'cake_shop', 'dessert_shop'];
const wheat: NeedTypes = {
  conflict: ['bagel_shop', 'donut_shop', ...restaurants('tonkatsu')],
  warning: [
    ...restaurants(
      'pizza italian ramen chinese_noodle dumpling dim_sum hamburger fish_and_chips',
    ),
    ...baking,
    'sandwich_shop',
    'noodle_shop',
  ],
};
const typesOf = (...names: string[]) =>
  names.flatMap(name => typesOfCuisine(name));

const needTypes: Record<Need, NeedTypes> = {
  vegetarian: {
    conflict: meatAndFish,
    warning: mostlyMeat,
    caters: restaurants('vegetarian vegan'),
  },
  vegan: {
    conflict: [...meatAndFish, ...restaurants('fondue')],
    warning: [...mostlyMeat, ...restaurants('pizza french'), 'ice_cream_shop'],
    caters: restaurants('vegan'),
  },
  halal: {
    conflict: restaurants('tonkatsu'),
    warning: pork,
    caters: restaurants('halal'),
  },
  kosher: {
    conflict: restaurants('tonkatsu oyster_bar'),
    warning: [...pork, ...restaurants('seafood cajun hamburger')],
  },
  'gluten-free': wheat,
  peanut: {
    conflict: [],
    warning: typesOf(
      'thai',
      'vietnamese',
      'chinese',
      'indonesian',
      'malaysian',
      'burmese',
      'african',
    ),
  },
  'tree nut': {
    conflict: [],
    warning: [...typesOf('indian', 'middle eastern', 'thai'), ...baking],
  },
  dairy: {
    conflict: [...restaurants('fondue'), 'ice_cream_shop'],
    warning: [...typesOf('pizza', 'italian', 'french', 'indian'), ...baking],
  },
  egg: {
    conflict: [],
    warning: [...restaurants('breakfast brunch ramen'), 'diner', ...baking],
  },
  shellfish: {
    conflict: shellfish,
    warning: restaurants(
      'sushi thai vietnamese cantonese dim_sum hot_pot cajun spanish tapas fish_and_chips',
    ),
  },
  fish: {
    conflict: [...fish, ...restaurants('sushi')],
    warning: typesOf(
      'japanese',
      'thai',
      'vietnamese',
      'korean',
      'peruvian',
      'hawaiian',
      'oyster bar',
    ),
  },
  soy: {
    conflict: [],
    warning: typesOf(
      'japanese',
      'chinese',
      'korean',
      'thai',
      'vietnamese',
      'vegan',
    ),
  },
  wheat,
  sesame: {
    conflict: restaurants('falafel'),
    warning: typesOf(
      'middle eastern',
      'mediterranean',
      'korean',
      'japanese',
      'chinese',
      'bagel',
    ),
  },
};

type Typed = Pick<Place, 'types'>;

export const conflictsWithNeeds = (place: Typed, counts: NeedCounts) =>
  needsIn(counts).some(need => hasAnyType(place, needTypes[need].conflict));

export const withoutConflicts = <Item extends Typed>(
  places: Item[],
  counts: NeedCounts,
) => places.filter(place => !conflictsWithNeeds(place, counts));

export const conflictingTypes = (counts: NeedCounts) => [
  ...new Set(needsIn(counts).flatMap(need => needTypes[need].conflict)),
];

const catersFor = (place: Typed, need: Need) =>
  hasAnyType(place, needTypes[need].caters ?? []);

export const dietCateredFor = (place: Typed, counts: NeedCounts) =>
  needsIn(counts).find(need => catersFor(place, need));

function severityOf(place: Typed, need: Need) {
  const { conflict, warning } = needTypes[need];
  if (hasAnyType(place, conflict)) {
    return 'conflict';
  }
  return hasAnyType(place, warning) && !catersFor(place, need)
    ? 'warning'
    : undefined;
}

export const needsAtRisk = (place: Typed, counts: NeedCounts) =>
  needsIn(counts).filter(need => severityOf(place, need));

const verdicts = [
  { severity: 'conflict', advice: 'unlikely to suit' },
  { severity: 'warning', advice: 'ask the restaurant' },
] as const;

/**
 * One line for the conflicts and one for the warnings, so that a large group's still fit on a card.
 * Google has no allergen data, so a place with no caution is not thereby safe.
 */
export const cautionsFor = (place: Typed, counts: NeedCounts) =>
  verdicts.flatMap(({ severity, advice }): Caution[] => {
    const needs = needsIn(counts).filter(
      need => severityOf(place, need) === severity,
    );
    return needs.length > 0
      ? [{ severity, text: `${nameNeeds(needs)}: ${advice}` }]
      : [];
  });
