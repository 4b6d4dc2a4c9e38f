import { editCode } from './editCode';

test.each([
  ['typing adds a capital', 'K7', 'K7m', 'K7M'],
  ['a typed hyphen is ignored', 'K7M', 'K7M-', 'K7M'],
  ['deleting takes one away', 'K7M4QX', 'K7M4Q', 'K7M4Q'],
  ['a seventh character is ignored', 'K7M4QX', 'K7M4QXB', 'K7M4QX'],
  ['a pasted code replaces what was typed', 'BC3', 'BC3k7m 4qx', 'K7M4QX'],
  ['so does a pasted link', 'BC34DF', 'BC34DFx.example/j/K7M4QX', 'K7M4QX'],
  ['a paste with no code is refused', '', 'Dinner on Friday?', undefined],
])('in the code boxes, %s', (_rule, before, text, after) => {
  expect(editCode(before, text)).toBe(after);
});
