import { textSchema } from './schemas';

const name = textSchema(5, 'Give a name');

test('pasted text is the same as typed text, however its accents are encoded', () => {
  expect(name.parse(' Cre\u0300me\n')).toBe('Crème');
});

test('text with nothing to see is blank, and a joined emoji stays whole', () => {
  expect(() => name.parse('\u200b \u0001')).toThrow('Give a name');
  expect(textSchema(5).parse('\u200b')).toBe('');
  expect(name.parse('👩\u200d🍳')).toBe('👩\u200d🍳');
});
