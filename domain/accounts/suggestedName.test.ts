import { suggestedName } from './suggestedName';

test('the first name that says anything is taken, tidied', () => {
  expect(suggestedName([undefined, ' ', ' Maya \n Chen ', 'M'])).toBe(
    'Maya Chen',
  );
});

test('a long name is cut to the limit, never through a character', () => {
  expect(suggestedName([`${'a'.repeat(39)}🍕`])).toBe('a'.repeat(39));
});

test('with no name on offer it stays blank', () => {
  expect(suggestedName([undefined, ''])).toBe('');
});
