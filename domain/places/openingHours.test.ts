import fc from 'fast-check';
import { isOpenAt, MINUTE, openStatus } from '..';
import { period, timeZone } from './testing/samplePlaces';

const at = Date.parse;
const hours = (...periods) => ({ periods, timeZone });
const saturdayNight = hours(period([6, 18], [0, 2]));

test.each([
  ['2027-01-23T17:59-08:00', false],
  ['2027-01-23T18:00-08:00', true],
  ['2027-01-24T01:59-08:00', true],
  ['2027-01-24T02:00-08:00', false],
  ['2027-01-23T18:00Z', false],
])(
  'Saturday night runs into Sunday in the place’s own zone: %s',
  (time, isOpen) => {
    expect(isOpenAt(saturdayNight, at(time))).toBe(isOpen);
  },
);

test('hours are unknown without periods or a zone, whatever a stored flag says', () => {
  expect(isOpenAt({ timeZone, openNow: true }, 0)).toBeUndefined();
  expect(isOpenAt({ periods: saturdayNight.periods }, 0)).toBeUndefined();
  expect(
    isOpenAt({ ...saturdayNight, timeZone: 'Mars/Olympus' }, 0),
  ).toBeUndefined();
});

test('no periods means never open, and a period with no close means always', () => {
  expect(openStatus(hours(), 0)).toEqual({ state: 'closed' });
  expect(openStatus({ periods: [period([0, 0])] }, 0)).toEqual({
    state: 'alwaysOpen',
  });
});

test('a place closes soon in its last hour', () => {
  const closesAt = at('2027-01-24T02:00-08:00');
  expect(openStatus(saturdayNight, at('2027-01-24T00:59:30-08:00'))).toEqual({
    state: 'open',
    closesAt,
    timeZone,
  });
  expect(openStatus(saturdayNight, at('2027-01-24T01:00-08:00'))).toEqual({
    state: 'closesSoon',
    closesAt,
    timeZone,
  });
});

test('a shut place names its next opening, be it this evening or next week', () => {
  const twoSittings = hours(
    period([5, 17], [5, 22]),
    period([5, 11, 30], [5, 14]),
  );
  expect(openStatus(twoSittings, at('2027-01-22T15:00-08:00')).opensAt).toBe(
    at('2027-01-22T17:00-08:00'),
  );
  expect(openStatus(twoSittings, at('2027-01-22T22:00-08:00')).opensAt).toBe(
    at('2027-01-29T11:30-08:00'),
  );
});

test('periods that meet at midnight are one stretch', () => {
  const split = hours(period([0, 0], [0, 3]), period([6, 18], [0, 0]));
  expect(openStatus(split, at('2027-01-23T23:30-08:00'))).toMatchObject({
    state: 'open',
    closesAt: at('2027-01-24T03:00-08:00'),
  });
  const wholeDays = [0, 1, 2, 3, 4, 5, 6].map(day =>
    period([day, 0], [(day + 1) % 7, 0]),
  );
  expect(openStatus(hours(...wholeDays), 0)).toEqual({ state: 'alwaysOpen' });
});

test.each([
  ['go forward', [0, 4], '2027-03-13T23:00-08:00', '2027-03-14T04:00-07:00'],
  [
    'skip closing time',
    [0, 2, 30],
    '2027-03-13T23:00-08:00',
    '2027-03-14T03:00-07:00',
  ],
  ['go back', [0, 4], '2027-11-06T23:00-07:00', '2027-11-07T04:00-08:00'],
])(
  'closing follows the wall clock when the clocks %s',
  (_, close, time, closesAt) => {
    expect(openStatus(hours(period([6, 18], close)), at(time)).closesAt).toBe(
      at(closesAt),
    );
  },
);

test('a place changes between open and shut exactly when its status says', () => {
  const weekTime = fc.tuple(fc.nat(6), fc.nat(23), fc.constantFrom(0, 30));
  fc.assert(
    fc.property(
      fc.array(fc.tuple(weekTime, weekTime), { minLength: 1, maxLength: 3 }),
      fc.integer({ min: at('2027-01-01'), max: at('2027-03-01') }),
      (spans, time) => {
        const place = hours(...spans.map(span => period(...span)));
        const { closesAt, opensAt } = openStatus(place, time);
        const changesAt = closesAt ?? opensAt;
        fc.pre(changesAt !== undefined);
        expect(changesAt).toBeGreaterThan(time);
        expect(isOpenAt(place, changesAt - MINUTE)).toBe(isOpenAt(place, time));
        expect(isOpenAt(place, changesAt)).toBe(!isOpenAt(place, time));
      },
    ),
    { seed: 1 },
  );
});
