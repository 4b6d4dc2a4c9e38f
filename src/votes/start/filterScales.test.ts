import { uniq } from 'es-toolkit';
import { formatDistance } from '../../location/distance';
import { nearestStop, radiusStops, tapPrice } from './filterScales';

test.each(['km', 'mi'])(
  'the radius runs from 0.5 to 25 km in steps that read apart in %s',
  unit => {
    const stops = radiusStops[unit];
    expect([stops[0], stops.at(-1)]).toEqual([0.5, 25]);
    expect(uniq(stops.map(km => formatDistance(km, unit)))).toHaveLength(
      stops.length,
    );
  },
);

test('a radius between two stops rests on the nearer', () => {
  expect(nearestStop([1, 2, 5], 4)).toBe(2);
  expect(nearestStop([1, 2, 5], 2.5)).toBe(1);
});

test.each([
  [[1, 2], 4, [1, 4]],
  [[3, 3], 1, [1, 3]],
  [[1, 4], 4, [1, 3]],
  [[1, 4], 1, [2, 4]],
  [[1, 4], 2, [2, 2]],
  [[2, 2], 2, [2, 2]],
])(
  'the price range %j, tapped at %d, becomes %j',
  ([priceMin, priceMax], level, [min, max]) => {
    expect(tapPrice({ priceMin, priceMax }, level)).toEqual({
      priceMin: min,
      priceMax: max,
    });
  },
);
