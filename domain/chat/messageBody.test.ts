import { messageBodySchema } from './messageBody';

const refusalOf = text =>
  messageBodySchema.safeParse(text).error?.issues[0].message;

test.each(['', '  \n\t', '\u00A0\u3000', '\u200B\u200F', '\u0001'])(
  'a message with nothing to see is refused: %j',
  text => {
    expect(refusalOf(text)).toBe('Write a message first');
  },
);

test('a message holds 2,000 characters, counted as the rules count them', () => {
  expect(refusalOf(` ${'x'.repeat(2000)}\n`)).toBeUndefined();
  expect(refusalOf('🍕'.repeat(1000))).toBeUndefined();
  expect(refusalOf('x'.repeat(2001))).toBe('Keep it to 2,000 characters');
  expect(refusalOf('🍕'.repeat(1001))).toBe('Keep it to 2,000 characters');
});

test.each(['👩‍👩‍👧', 'أين نأكل؟', '<b>hi</b> & **bye**', 'one\n\n  two', '0'])(
  'a message is sent as typed: %j',
  text => {
    expect(messageBodySchema.parse(text)).toBe(text);
  },
);
