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

/** How many members have each diet and allergy: counts, never names. */
export type NeedCounts = Partial<Record<Diet | Allergen, number>>;
