import { callUrl, webUrl } from './contact';

test.each([
  ['(415) 555-0132', 'tel:4155550132'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['415.555.0132 ext. 12', 'tel:4155550132'],
  ['+1-415-555-0132;+1-415-555-0133', 'tel:+14155550132'],
  ['none', undefined],
  [undefined, undefined],
])('%s is dialled as %s', (phone, url) => {
  expect(callUrl(phone)).toBe(url);
});

test('only a web address is opened as a website', () => {
  expect(webUrl(' HTTPS://kumo.example/menu ')).toBe(
    'HTTPS://kumo.example/menu',
  );
  expect(webUrl('sms:5550132')).toBeUndefined();
  expect(webUrl(undefined)).toBeUndefined();
});
