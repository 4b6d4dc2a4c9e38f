import { z } from 'zod';
import { currencyTable } from './currencyTable';

export interface Currency {
  code: string;
  name: string;
  symbol: string;
  /** Every sign that people write beside an amount of it. */
  signs: string[];
  regions: string[];
  thousands?: ',' | '.';
}

export const currencies: Currency[] = currencyTable.map(
  ([code, name, written, regions, thousands]) => {
    const signs = written.split(' ');
    const symbol = signs[0] ?? code;
    return {
      code,
      name,
      symbol,
      signs,
      regions: regions.split(' '),
      thousands,
    };
  },
);

const byCode = new Map(currencies.map(currency => [currency.code, currency]));

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => byCode.has(code), 'Choose a currency');

/** A currency that the picker does not offer is known by its code alone. */
export function currencyOf(text: string): Currency {
  const code = text.trim().toUpperCase();
  return (
    byCode.get(code) ?? {
      code,
      name: code,
      symbol: code,
      signs: [],
      regions: [],
    }
  );
}

// From ISO 4217 rather than Intl, whose answers differ between phones and over the years.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  const { code } = currencyOf(currency);
  if (NO_DECIMALS.includes(code)) {
    return 0;
  }
  return THREE_DECIMALS.includes(code) ? 3 : 2;
}

export function currencyForLocale(locale: string): string {
  const region = /[-_]([A-Z]{2})(?![a-zA-Z])/.exec(locale)?.[1] ?? '';
  return (
    currencies.find(({ regions }) => regions.includes(region))?.code ?? 'USD'
  );
}
