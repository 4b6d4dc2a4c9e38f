import { distanceUnitFor, formatDistance } from './distance';

test.each([
  ['en-US', 'mi'],
  ['es-US', 'mi'],
  ['en-GB', 'mi'],
  ['en-AU', 'km'],
  ['zh-Hans-CN', 'km'],
  ['de', 'km'],
])('a phone set to %s measures in %s', (locale, unit) => {
  expect(distanceUnitFor(locale)).toBe(unit);
});

test.each([
  [0, '50\u00a0m', '0.1\u00a0mi'],
  [0.648, '650\u00a0m', '0.4\u00a0mi'],
  [0.99, '1\u00a0km', '0.6\u00a0mi'],
  [1.14, '1.1\u00a0km', '0.7\u00a0mi'],
  [25, '25\u00a0km', '16\u00a0mi'],
])('%d km reads as %s or %s', (km, metric, imperial) => {
  expect(formatDistance(km, 'km')).toBe(metric);
  expect(formatDistance(km, 'mi')).toBe(imperial);
});
