import {
  allergens,
  cautionsFor,
  conflictingTypes,
  countNeeds,
  describeNeeds,
  diets,
} from '..';
import { foodTypes } from '../../dev/google/foodTypes';
import { aMember } from '../places/testing/samplePlaces';

test('needs are counted once for each member', () => {
  const members = [
    aMember({ diets: ['vegan', 'vegan'] }),
    aMember({ diets: ['vegan'], allergens: ['egg'] }),
  ];
  expect(countNeeds(members)).toEqual({ vegan: 2, egg: 1 });
});

test.each([
  [{}, ''],
  [{ shellfish: 1, vegan: 1 }, '1 vegan and a shellfish allergy'],
  [
    { halal: 2, peanut: 3, egg: 1 },
    '2 halal diners, 3 peanut allergies and an egg allergy',
  ],
  [{ vegan: 9, peanut: 3, egg: 1, soy: 2 }, '3 allergies and 1 diet'],
])('%j reads "%s"', (counts, words) => {
  expect(describeNeeds(counts)).toBe(words);
});

test('sushi only deserves a warning for shellfish, and a conflict is listed first', () => {
  expect(
    cautionsFor({ types: ['sushi_restaurant'] }, { shellfish: 1, fish: 1 }),
  ).toEqual([
    { severity: 'conflict', text: 'Fish allergy: unlikely to suit' },
    { severity: 'warning', text: 'Shellfish allergy: ask the restaurant' },
  ]);
});

test('many needs share one line of a card', () => {
  const counts = { vegan: 1, egg: 2, soy: 1, sesame: 1, peanut: 1 };
  expect(cautionsFor({ types: ['ramen_restaurant'] }, counts)).toEqual([
    {
      severity: 'warning',
      text: 'Egg, soy and sesame allergies, vegan diet: ask the restaurant',
    },
  ]);
});

test('a vegan burger bar carries no warning for vegans', () => {
  expect(
    cautionsFor(
      { types: ['hamburger_restaurant', 'vegan_restaurant'] },
      { vegan: 1 },
    ),
  ).toEqual([]);
});

test('a group with every need excludes only types that Google accepts, and fewer than its 50', () => {
  const types = conflictingTypes(countNeeds([{ diets, allergens }]));
  expect(foodTypes).toEqual(expect.arrayContaining(types));
  expect(types.length).toBeLessThan(50);
});
