import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { currencies, currencyForLocale } from './currencies';
import { formatAmount, plainAmount } from './formatAmount';
import { parseAmount } from './parseAmount';

test.each([
  ['100', 'USD', 10_000],
  [' 12.5 ', 'usd', 1250],
  ['12.', 'USD', 1200],
  ['$.50', 'USD', 50],
  ['19.99', 'USD', 1999],
  ['12,50', 'USD', 1250],
  ['$1,234', 'USD', 123_400],
  ['US$ 1,234.56', 'USD', 123_456],
  ['$12.50 usd', 'USD', 1250],
  ['USD $12.50', 'USD', 1250],
  ['12 dollars', 'USD', 1200],
  ['\u200e$12.50\u200b\n', 'USD', 1250],
  ['＄１，２３４．５６', 'USD', 123_456],
  ['1.234,56\u00a0€', 'EUR', 123_456],
  ['1\u202f234,56 EUR', 'EUR', 123_456],
  ['1\u2009234', 'EUR', 123_400],
  ['1.234.567', 'EUR', 123_456_700],
  ['CHF 1’234.50', 'CHF', 123_450],
  ['Fr. 12.–', 'CHF', 1200],
  ['kr. 100,-', 'DKK', 10_000],
  ['R$ 1.234', 'BRL', 123_400],
  ['₹1,23,456.78', 'INR', 12_345_678],
  ['Rs.500/-', 'INR', 50_000],
  ['￥１，５００', 'JPY', 1500],
  ['1500円', 'JPY', 1500],
  ['1500.00', 'JPY', 1500],
  ['150.000₫', 'VND', 150_000],
  ['12.345', 'KWD', 12_345],
  ['0,250', 'KWD', 250],
  ['KD 1,234.5', 'KWD', 1_234_500],
  ['١٢٫٥٠٠ د.ك.', 'KWD', 12_500],
  ['Total:\t$45.20\r\n', 'USD', 4520],
  ['"45.20"', 'USD', 4520],
  ['$45.20. ', 'USD', 4520],
  ['about $25 each', 'USD', 2500],
  ['~£25pp', 'GBP', 2500],
  ['LYD 2.5', 'LYD', 2500],
])('%j in %s is %i', (text, currency, amount) => {
  expect(parseAmount(text, currency)).toBe(amount);
});

test.each([
  [' ', 'USD', /Enter an amount/],
  ['0.00', 'USD', /more than zero/],
  ['-5', 'USD', /negative/],
  ['$−5.00', 'USD', /negative/],
  ['5.00-', 'USD', /negative/],
  ['($5.00)', 'USD', /negative/],
  ['1.234', 'USD', /two amounts/],
  ['1,234', 'EUR', /two amounts/],
  ['1.234', 'EUR', /two amounts/],
  ['1,234', 'KWD', /two amounts/],
  ['KD.500', 'KWD', /two amounts/],
  ['12\n345', 'USD', /two amounts/],
  ['2\t450', 'USD', /two amounts/],
  ['12 50', 'USD', /separators/],
  ['1,23,4', 'USD', /separators/],
  ['1.2.3', 'USD', /separators/],
  ['1,234,56', 'USD', /separators/],
  ['1.234,567.89', 'USD', /separators/],
  ['0,125', 'USD', /at most 2 decimals/],
  ['1234.567', 'USD', /at most 2 decimals/],
  ['100.5', 'JPY', /no decimals/],
  ['1.2345', 'KWD', /at most 3 decimals/],
  ['€12', 'USD', /another currency/],
  ['12 GBP', 'EUR', /another currency/],
  ['CA$12', 'USD', /another currency/],
  ['99999999999999999', 'USD', /too large/],
  ['1'.repeat(101), 'USD', /too long/],
  ...[
    'abc',
    '$',
    '.',
    '12k',
    '50p',
    '20~25',
    '1e3',
    '0x10',
    '10-20',
    '5+5',
    '12⁵⁰',
    '1½',
    '12$50',
  ].map(text => [text, 'USD', /isn’t an amount/]),
])('%j in %s is refused: %s', (text, currency, cause) => {
  expect(() => parseAmount(text, currency)).toThrow(cause);
});

const anyCurrency = fc.constantFrom(...currencies.map(({ code }) => code));

test('whatever the app writes, it reads back the same', () => {
  fc.assert(
    fc.property(
      anyCurrency,
      fc.integer({ min: 1, max: Number.MAX_SAFE_INTEGER }),
      (code, amount) => {
        expect(parseAmount(formatAmount(amount, code), code)).toBe(amount);
        expect(parseAmount(plainAmount(amount, code), code)).toBe(amount);
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('an amount as any country writes it is read rightly or called ambiguous, never misread', () => {
  const locales =
    'en-US en-IN en-ZA de-DE de-CH fr-FR fr-CH es-ES pt-BR sv-SE pl-PL ja-JP ar-EG fa-IR bn-BD he-IL';
  fc.assert(
    fc.property(
      fc.constantFrom(...locales.split(' ')),
      fc.constantFrom('JPY', 'USD', 'EUR', 'INR', 'KWD'),
      fc.oneof(
        fc.integer({ min: 1, max: 999_999 }),
        fc.integer({ min: 1, max: 1e12 }),
      ),
      (locale, currency, amount) => {
        const text = Number(plainAmount(amount, currency)).toLocaleString(
          locale,
          {
            style: 'currency',
            currency,
            currencyDisplay: 'code',
          },
        );
        const [error, read] = attempt(() => parseAmount(text, currency));
        expect(error ? error.message : String(read)).toMatch(
          new RegExp(`two amounts|^${amount}$`),
        );
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test.each([
  [123_450, 'USD', '$1,234.50'],
  [5, 'EUR', '€0.05'],
  [-250, 'GBP', '−£2.50'],
  [1500, 'JPY', '¥1,500'],
  [1250, 'KWD', 'KD\u00a01.250'],
])('%i in %s is written %s', (amount, currency, text) => {
  expect(formatAmount(amount, currency)).toBe(text);
});

test('the short form drops only zeros', () => {
  expect(formatAmount(2500, 'USD', { short: true })).toBe('$25');
  expect(formatAmount(2550, 'USD', { short: true })).toBe('$25.50');
});

test.each([
  ['en-GB', 'GBP'],
  ['de_AT', 'EUR'],
  ['zh-Hant-TW', 'TWD'],
  ['ar-KW-u-nu-latn', 'KWD'],
  ['en', 'USD'],
])('a phone set to %s starts in %s', (locale, currency) => {
  expect(currencyForLocale(locale)).toBe(currency);
});
