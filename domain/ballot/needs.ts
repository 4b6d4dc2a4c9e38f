import { compact, countBy, partition, uniq, upperFirst } from 'es-toolkit';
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

type Diet = (typeof diets)[number];
type Allergen = (typeof allergens)[number];
export type Need = Diet | Allergen;

/** How many members have each diet and allergy: counts, never names. */
export type NeedCounts = Partial<Record<Need, number>>;

const everyNeed: Need[] = [...diets, ...allergens];

const MOST_DESCRIBED = 3;

const dinerWords: Record<Diet, string> = {
  vegetarian: 'vegetarian',
  vegan: 'vegan',
  halal: 'halal diner',
  kosher: 'kosher diner',
  'gluten-free': 'gluten-free diner',
};

const isDiet = (need: Need): need is Diet => need in dinerWords;

export const countNeeds = (
  members: { diets: Diet[]; allergens: Allergen[] }[],
): NeedCounts =>
  countBy(
    members.flatMap(member => uniq([...member.diets, ...member.allergens])),
    need => need,
  );

/** The needs that somebody has, diets first. */
export const needsIn = (counts: NeedCounts) =>
  everyNeed.filter(need => counts[need]);

function describeNeed(need: Need, count = 0) {
  if (isDiet(need)) {
    return countWords(count, dinerWords[need]);
  }
  return count === 1
    ? `${need === 'egg' ? 'an' : 'a'} ${need} allergy`
    : `${count} ${need} allergies`;
}

/** A phrase for the allergies and one for the diets, where there are any. */
function byKind(needs: Need[], which: (some: Need[]) => string | number) {
  const [kept, avoided] = partition(needs, isDiet);
  const phrase = (some: Need[], one: string, many: string) =>
    some.length > 0 && `${which(some)} ${some.length === 1 ? one : many}`;
  return compact([
    phrase(avoided, 'allergy', 'allergies'),
    phrase(kept, 'diet', 'diets'),
  ]);
}

/** "Peanut and soy allergies, vegan diet" */
export const nameNeeds = (needs: Need[]) =>
  upperFirst(byKind(needs, listWords).join(', '));

/** "1 vegan and a shellfish allergy", "4 allergies and 2 diets", or nothing when nobody has a need. */
export function describeNeeds(counts: NeedCounts) {
  const needs = needsIn(counts);
  return listWords(
    needs.length > MOST_DESCRIBED
      ? byKind(needs, some => some.length)
      : needs.map(need => describeNeed(need, counts[need])),
  );
}
