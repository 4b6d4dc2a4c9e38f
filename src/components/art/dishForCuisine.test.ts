import { cuisines } from '../../../domain/places/cuisines';
import { dishForCuisine } from './dishForCuisine';

test('every cuisine has a dish of its own', () => {
  const chosen = new Set(cuisines.map(dishForCuisine));
  expect(chosen.size).toBe(cuisines.length);
  expect(chosen).not.toContain('plate');
});

test('a narrower kind of place gets its dish, however it is written', () => {
  expect(dishForCuisine(' Ramen ')).toBe('ramen');
  expect(dishForCuisine('Café')).toBe('cafe');
  expect(dishForCuisine('fast_food')).toBe('fries');
});

test.each([undefined, null, 'Restaurant', 'constructor'])(
  'an unknown kind (%p) gets a plate',
  kind => {
    expect(dishForCuisine(kind)).toBe('plate');
  },
);
