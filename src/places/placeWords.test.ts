import { describePlace, factsOf } from './placeWords';

const pizzeria = { types: ['pizza_restaurant'], priceLevel: 2, rating: 4 };

test('a price shows as signs and is spoken as a word', () => {
  expect(factsOf(pizzeria)).toEqual(['Pizza', '$$']);
  expect(describePlace(pizzeria)).toBe('Rated 4.0, Pizza, Moderate');
});

test('what Google does not know is labelled, not guessed', () => {
  expect(describePlace({ types: [] })).toBe(
    'Not rated yet, Restaurant, Price unknown',
  );
});
