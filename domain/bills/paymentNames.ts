import { z } from 'zod';
import { MoneyError, schemaReading } from './MoneyError';

const paymentApps = {
  venmo: {
    links: [
      /(?:venmo:\/\/|venmo\.com\/)\S*[?&]recipients=(?:@|%40)?([^&#\s]+)/i,
      /(?:^|\s)(?:https?:\/\/)?(?:www\.|account\.)?venmo\.com\/(?:u\/|(?!(?:code|u|pay)(?![\w-])))@?([^/?#\s]+)/i,
    ],
    name: /^[\w-]{1,30}$/,
    advice:
      'A Venmo name has up to 30 letters, digits, - or _. Type it, or paste a venmo.com/u/ link',
  },
  paypal: {
    links: [
      /(?:^|\s)(?:https?:\/\/)?(?:www\.)?paypal\.(?:me|com\/(?:[a-z]{2}\/)?paypalme)\/@?([^/?#\s]+)/i,
    ],
    name: /^[a-z\d]{1,20}$/i,
    advice:
      'A PayPal.Me name has up to 20 letters or digits, and isn’t your email address. Type it, or paste your paypal.me link',
  },
};

export type PaymentApp = keyof typeof paymentApps;

const LONGEST_PASTE = 500;
/** What a sentence puts around a name or a link, and a keyboard adds at a double space. */
const PUNCTUATION = /[<>()"“”«»]|[.,!]+(?=[\s>)"”»]|$)/g;

/** The name in "name", "@name", "Pay me @name" or a link to that person's page. */
export function readPaymentName(
  app: PaymentApp,
  text: string,
): string | undefined {
  if (text.length > LONGEST_PASTE) {
    return undefined;
  }
  const { links, name } = paymentApps[app];
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(PUNCTUATION, ' ')
    .trim();
  const found =
    links.map(link => link.exec(plain)?.[1]).find(Boolean) ??
    plain.replace(/^(.*[\s:])?@\s*/s, '');
  return name.test(found) ? found : undefined;
}

const nameSchema = (app: PaymentApp) =>
  schemaReading(text => {
    const name = text.trim() && readPaymentName(app, text);
    if (name === undefined) {
      throw new MoneyError(paymentApps[app].advice);
    }
    return name;
  });

/** Empty where the person does not use that app. */
export const paymentNamesSchema = z.object({
  venmo: nameSchema('venmo'),
  paypal: nameSchema('paypal'),
});

export type PaymentNames = z.output<typeof paymentNamesSchema>;

export const noPaymentNames: PaymentNames = { venmo: '', paypal: '' };
