import { currencyOf, decimalsOf } from './currencies';

/** "1234.50": no symbol and no grouping, as payment apps want it. */
export function plainAmount(amount: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(Math.round(amount)).padStart(decimals + 1, '0');
  return decimals === 0
    ? digits
    : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** "$1,234.50". With `short`, a whole amount drops its zeros: "$25". */
export function formatAmount(
  amount: number,
  currency: string,
  { short = false } = {},
): string {
  const { symbol } = currencyOf(currency);
  const [whole = '', fraction] = plainAmount(Math.abs(amount), currency).split(
    '.',
  );
  return [
    amount < 0 ? '−' : '',
    /\p{L}$/u.test(symbol) ? `${symbol}\u00a0` : symbol,
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
    fraction && !(short && Number(fraction) === 0) ? `.${fraction}` : '',
  ].join('');
}
