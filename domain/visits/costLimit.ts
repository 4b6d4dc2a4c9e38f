import { decimalsOf } from '../bills/currencies';

const MOST_IN_DOLLARS = 2000;

/** Currencies by the zeros that their prices have beyond a dollar price. Only the order of size matters. */
const currenciesByZeros = [
  'USD EUR GBP AUD BHD CAD CHF JOD KWD NZD OMR SGD TND',
  'AED BRL CNY CZK DKK GHS HKD ILS MAD MXN MYR NOK PEN PLN QAR RON SAR SEK ZAR',
  'BDT EGP INR ISK JPY KES PHP PKR RSD RUB THB TRY TWD UAH',
  'ARS CLP CRC HUF KRW NGN XAF XOF',
  'COP IDR VND',
];

/** The most that one person's meal can be believed to cost, in minor units: nothing in an unknown currency. */
export function costLimitIn(currency: string) {
  const zeros = currenciesByZeros.findIndex(codes =>
    codes.split(' ').includes(currency),
  );
  return zeros < 0 ? 0 : MOST_IN_DOLLARS * 10 ** (zeros + decimalsOf(currency));
}
