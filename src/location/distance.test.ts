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
  [0, '50 m', '0.1 mi'],
  [0.648, '650 m', '0.4 mi'],
  [0.99, '1 km', '0.6 mi'],
  [1.14, '1.1 km', '0.7 mi'],
  [25, '25 km', '16 mi'],
])('%d km reads as %s or %s', (km, metric, imperial) => {
  expect(formatDistance(km, 'km')).toBe(metric);
  expect(formatDistance(km, 'mi')).toBe(imperial);
});
