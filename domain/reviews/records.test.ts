import { verdictSchema } from './records';

const read = text => verdictSchema.parse({ stars: 4, text }).text;

test.each([
  'Rich broth.\r\n\r\nGo early.\r\n',
  '\ufeff Rich broth.\u00a0\n \t\n\n\n\nGo early. ',
  'Rich broth.\u2029\u2029Go early.',
])('%j reads like the same words typed cleanly', pasted => {
  expect(read(pasted)).toBe('Rich broth.\n\nGo early.');
});

test('a pasted line end counts once towards the limit', () => {
  expect(read(`${'a'.repeat(500)}\r\n${'b'.repeat(499)}`)).toHaveLength(1000);
  expect(() => read('a'.repeat(1001))).toThrow(/1,000 characters/);
});
