import fc from 'fast-check';
import { piecesOf } from './piecesOf';

const linksIn = text => piecesOf(text).flatMap(({ url }) => url ?? []);

test.each([
  [
    'Look: https://example.com/menu?a=1&b=2.',
    'https://example.com/menu?a=1&b=2',
  ],
  ['(www.example.com/Menu)', 'https://www.example.com/Menu'],
  ['example.com, maybe', 'https://example.com'],
  ['Http://example.com/Menu', 'http://example.com/Menu'],
])('%s links to %s', (text, url) => {
  expect(linksIn(text)).toEqual([url]);
});

test.each([
  'venmo://paycharge?amount=50',
  'tel:5550100',
  'file:///menu.pdf',
  'ftp://example.com',
  'maya@example.com',
  'at 7.30, for $12.50',
])('only web addresses are links: %s', text => {
  expect(linksIn(text)).toEqual([]);
});

test('the pieces always add up to what was typed', () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('example.com', 'https://', ' ', '\r\n', 'İ', '❤️', '('),
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const typed = parts.join('');
      expect(
        piecesOf(typed)
          .map(({ text }) => text)
          .join(''),
      ).toBe(typed);
    }),
    { seed: 4, numRuns: 200 },
  );
});
