import { currencyOf } from './currencies';
import { plainAmount } from './formatAmount';
import { readPaymentName, type PaymentNames } from './paymentNames';

export interface PaymentLinks {
  /** Opens Venmo's app; `venmoWeb` is for a phone without it. */
  venmo?: string;
  venmoWeb?: string;
  paypal?: string;
}

type Transfer = Partial<PaymentNames> & {
  amount: number;
  currency: string;
  note: string;
};

/** Venmo's links have no currency, so they are for US dollars only. PayPal's have no note. */
export function paymentLinks({
  amount,
  currency,
  note,
  ...names
}: Transfer): PaymentLinks {
  const { code } = currencyOf(currency);
  const figure = plainAmount(amount, code);
  const venmo = code === 'USD' && readPaymentName('venmo', names.venmo ?? '');
  const paypal = readPaymentName('paypal', names.paypal ?? '');
  // Not URLSearchParams: Venmo would show its "+" for each space. Half an emoji cannot be encoded.
  const query = `amount=${figure}&note=${encodeURIComponent(note.replace(/\p{Cs}/gu, ''))}`;
  return {
    ...(venmo && {
      venmo: `venmo://paycharge?txn=pay&recipients=${venmo}&${query}`,
      venmoWeb: `https://venmo.com/${venmo}?txn=pay&${query}`,
    }),
    ...(paypal && { paypal: `https://paypal.me/${paypal}/${figure}${code}` }),
  };
}
