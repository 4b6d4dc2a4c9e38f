import { paymentLinks } from './paymentLinks';
import { paymentNamesSchema, readPaymentName } from './paymentNames';

const transfer = {
  venmo: '@jonas-k',
  paypal: 'JonasK',
  amount: 3666,
  currency: 'USD',
  note: 'Friday dinner',
};

test('a share in dollars can be paid in Venmo, on its site or with PayPal', () => {
  expect(paymentLinks(transfer)).toEqual({
    venmo:
      'venmo://paycharge?txn=pay&recipients=jonas-k&amount=36.66&note=Friday%20dinner',
    venmoWeb:
      'https://venmo.com/jonas-k?txn=pay&amount=36.66&note=Friday%20dinner',
    paypal: 'https://paypal.me/JonasK/36.66USD',
  });
});

test('Venmo is for US dollars only', () => {
  expect(paymentLinks({ ...transfer, currency: 'JPY' })).toEqual({
    paypal: 'https://paypal.me/JonasK/3666JPY',
  });
});

test('there is no link without a sound name', () => {
  expect(
    paymentLinks({ ...transfer, venmo: 'a&amount=1', paypal: undefined }),
  ).toEqual({});
});

test('a note stays text', () => {
  const note = 'Fish & chips #1 + 100% 🍟&amount=1';
  const { searchParams } = new URL(
    paymentLinks({ ...transfer, note: `${note}\ud83c` }).venmoWeb,
  );
  expect([...searchParams]).toEqual([
    ['txn', 'pay'],
    ['amount', '36.66'],
    ['note', note],
  ]);
});

test.each([
  ['venmo', ' @Jonas-K ', 'Jonas-K'],
  ['venmo', '＠ｊｏｎａｓ', 'jonas'],
  ['venmo', 'venmo.com/ursula', 'ursula'],
  ['venmo', 'Pay me at https://account.venmo.com/u/jonas_k?x=1', 'jonas_k'],
  ['venmo', 'venmo://paycharge?txn=pay&recipients=jonas&amount=1', 'jonas'],
  ['venmo', 'https://venmo.com/code?user_id=123', undefined],
  ['venmo', 'https://venmo.com/u/', undefined],
  ['venmo', 'paypal.me/jonas', undefined],
  ['venmo', 'Jonas K', undefined],
  ['paypal', 'HTTPS://PayPal.Me/JonasK/10USD', 'JonasK'],
  ['paypal', 'https://www.paypal.com/paypalme/JonasK?locale.x=en_US', 'JonasK'],
  ['venmo', 'jonas-k. ', 'jonas-k'],
  ['venmo', '@jonas\u2011k', 'jonas-k'],
  ['venmo', 'My Venmo: “@jonas-k”!', 'jonas-k'],
  ['venmo', '@Jonas K', undefined],
  ['venmo', 'jonas.k', undefined],
  ['paypal', 'Pay me (paypal.me/JonasK).', 'JonasK'],
  ['paypal', '<https://www.paypal.com/de/paypalme/JonasK>', 'JonasK'],
  ['paypal', 'jonas@example', undefined],
  ['paypal', 'notpaypal.me/JonasK', undefined],
  ['paypal', 'jonas@example.com', undefined],
])('the %s name in %j is %s', (app, text, name) => {
  expect(readPaymentName(app, text)).toBe(name);
});

test('a name may be left out, and a wrong one is explained', () => {
  expect(paymentNamesSchema.parse({ venmo: ' ', paypal: '@jo' })).toEqual({
    venmo: '',
    paypal: 'jo',
  });
  expect(() => paymentNamesSchema.parse({ venmo: '', paypal: 'j o' })).toThrow(
    /20 letters/,
  );
});
