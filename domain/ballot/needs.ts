import { countBy, uniq } from 'es-toolkit';
import { countWords, listWords } from '../core';

export const diets = [
  'vegetarian',
  'vegan',
  'halal',
  'kosher',
  'gluten-free',
] as const;
export const allergens = [
  'peanut',
  'tree nut',
  'dairy',
  'egg',
  'shellfish',
  'fish',
  'soy',
  'wheat',
  'sesame',
] as const;

export type Diet = (typeof diets)[number];
export type Allergen = (typeof allergens)[number];
export type Need = Diet | Allergen;

/** How many members have each diet and allergy: counts, never names. */
export type NeedCounts = Partial<Record<Need, number>>;

const needs: Need[] = [...diets, ...allergens];

const dinerWords: Record<Diet, string> = {
  vegetarian: 'vegetarian',
  vegan: 'vegan',
  halal: 'halal diner',
  kosher: 'kosher diner',
  'gluten-free': 'gluten-free diner',
};

export const isDiet = (need: Need): need is Diet => need in dinerWords;

export const countNeeds = (
  members: { diets: Diet[]; allergens: Allergen[] }[],
): NeedCounts =>
  countBy(
    members.flatMap(member => uniq([...member.diets, ...member.allergens])),
    need => need,
  );

/** The needs that somebody has, diets first. */
export const needsIn = (counts: NeedCounts) =>
  needs.filter(need => counts[need]);

function describeNeed(need: Need, count = 0) {
  if (isDiet(need)) {
    return countWords(count, dinerWords[need]);
  }
  return count === 1
    ? `${need === 'egg' ? 'an' : 'a'} ${need} allergy`
    : `${count} ${need} allergies`;
}

/** "1 vegan and a shellfish allergy", or nothing when nobody has a need. */
export function describeNeeds(counts: NeedCounts) {
  return listWords(
    needsIn(counts).map(need => describeNeed(need, counts[need])),
  );
}
