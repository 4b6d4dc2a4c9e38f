import { initialOf } from './initialOf';

test.each([
  ['  maya', 'M'],
  ['e\u0301mile', 'E\u0301'],
  ['🍕 Sam', 'S'],
  ['𠮷田', '𠮷'],
  ['👩‍👩‍👧🍕', '👩‍👩‍👧'],
  ['👍🏽', '👍🏽'],
  ['🇯🇵🇫🇷', '🇯🇵'],
  [' ', '?'],
])('the initial of "%s" is the whole character %s', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});
