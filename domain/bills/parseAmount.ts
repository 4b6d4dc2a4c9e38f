import { escapeRegExp, memoize } from 'es-toolkit';
import { z } from 'zod';
import {
  currencies,
  currencyOf,
  decimalsOf,
  type Currency,
} from './currencies';
import { plainAmount } from './formatAmount';
import { MoneyError, schemaReading } from './MoneyError';
import { plainCharacters } from './plainCharacters';

const LONGEST_TEXT = 100;
const TOO_LARGE = 'That amount is too large';
const NOT_ABOVE_ZERO = 'The amount must be more than zero';

/** 1234, 1,234,567 or India's 12,34,567, with one kind of mark throughout. */
const WHOLE_NUMBER =
  /^(?:\d*|[1-9]\d{0,2}([ ',.])\d{3}(?:\1\d{3})*|[1-9]\d?([ ,])(?:\d\d\2)+\d{3})$/;
/** 1,234 or 1.234: thousands to some people, decimals to others. */
const LONE_MARK = /^([1-9]\d{0,2})([,.])(\d{3})$/;
/** Receipts write "no cents" as 100,- or 100.-- or 100:- or 100/-. */
const NO_CENTS = /(\d)[,.:/]--?(?!\d)/;
/** What a receipt, a message or a spreadsheet puts around an amount. */
const WORDS_AROUND =
  /^["“]?(?:(?:total|about|around|[~≈]):? ?)?|(?: ?(?:each|pp|per person))?["”]?$/g;
const FULL_STOP = /([.,]\d\d?)\.$/;
/** Two lines or cells, which must not be read as one figure with a space in it. */
const TWO_FIGURES = /\d *[\t\r\n]\s*\d/;

function labelsOf({ code, name, signs }: Currency) {
  const unit = name.slice(name.lastIndexOf(' ') + 1);
  return [code, unit, `${unit}s`, ...signs]
    .map(label => label.toLowerCase())
    .sort((a, b) => b.length - a.length);
}

function withoutLabels(text: string, currency: Currency) {
  const label = `(?:${labelsOf(currency).map(escapeRegExp).join('|')})`;
  const before = new RegExp(`^(?:${label} ?){0,2}`).exec(text)?.[0] ?? '';
  const rest = text.slice(before.length);
  if (/\p{L}$/u.test(before) && rest.startsWith('.')) {
    throw new MoneyError(
      'That dot could mean two amounts. Type just the number',
    );
  }
  return rest.replace(new RegExp(`(?: ?${label}){1,2}$`), '');
}

function whyUnreadable(figure: string, { code }: Currency) {
  const stray = figure.replace(/^[\d ',.]+|[\d ',.]+$/g, '');
  return currencies.some(
    other => other.code !== code && labelsOf(other).includes(stray),
  ) && !labelsOf(currencyOf(code)).includes(stray)
    ? `That looks like another currency. This amount is in ${code}`
    : `That isn’t an amount we can read. Type a number, like ${plainAmount(4250, code)}`;
}

function decimalMarkIn(figure: string, { code, thousands }: Currency) {
  const decimals = decimalsOf(code);
  const [, before, mark, after] = LONE_MARK.exec(figure) ?? [];
  if (mark === undefined) {
    const last = /([,.])\d*$/.exec(figure)?.[1];
    return last && figure.split(last).length === 2 ? last : undefined;
  }
  if (decimals === 3 && mark === '.') {
    return mark;
  }
  if (decimals === 0 || mark === thousands) {
    return undefined;
  }
  const asDecimals =
    decimals === 3 ? `${before}.${after}` : `use at most ${decimals} decimals`;
  throw new MoneyError(
    `${figure} could mean two amounts. Type ${before}${after}, or ${asDecimals}`,
  );
}

function minorUnitsIn(figure: string, currency: Currency) {
  const decimals = decimalsOf(currency.code);
  const mark = decimalMarkIn(figure, currency);
  const [whole = '', written = ''] = mark ? figure.split(mark) : [figure];
  if (!WHOLE_NUMBER.test(whole)) {
    throw new MoneyError(
      'Those separators could mean more than one amount. Check the commas, dots and spaces',
    );
  }
  const fraction = written.replace(/^00?$/, '');
  if (fraction.length > decimals) {
    throw new MoneyError(
      `${currency.code} amounts have ${decimals ? `at most ${decimals}` : 'no'} decimals`,
    );
  }
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
}

/** Reads a typed or pasted amount as whole minor units, or throws a MoneyError that names the cause. */
export function parseAmount(text: string, currencyCode: string): number {
  if (text.trim().length > LONGEST_TEXT) {
    throw new MoneyError('That’s too long to be an amount');
  }
  if (TWO_FIGURES.test(text)) {
    throw new MoneyError('That looks like two amounts. Keep just one');
  }
  const plain = plainCharacters(text)
    .toLowerCase()
    .replace(WORDS_AROUND, '')
    .replace(FULL_STOP, '$1')
    .replace(NO_CENTS, '$1');
  if (plain === '') {
    throw new MoneyError('Enter an amount');
  }
  if (/^\D*-\D*\d|\d\D*-\D*$|^\D*\(.*\d.*\)\D*$/.test(plain)) {
    throw new MoneyError('The amount can’t be negative');
  }
  const currency = currencyOf(currencyCode);
  const figure = withoutLabels(plain, currency);
  if (!/^[\d ',.]+$/.test(figure) || !/\d/.test(figure)) {
    throw new MoneyError(whyUnreadable(figure, currency));
  }
  const amount = minorUnitsIn(figure, currency);
  if (amount === 0) {
    throw new MoneyError(NOT_ABOVE_ZERO);
  }
  if (!Number.isSafeInteger(amount)) {
    throw new MoneyError(TOO_LARGE);
  }
  return amount;
}

/** Whole minor units, small enough that sums of them stay exact. */
export const amountSchema = z
  .number()
  .int()
  .positive(NOT_ABOVE_ZERO)
  .max(1e12, TOO_LARGE);

/** For forms: typed text in, an amount out. */
export const typedAmountSchema = memoize((currency: string) =>
  schemaReading(text => parseAmount(text, currency)).pipe(amountSchema),
);
