import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { DAY, HOUR } from '../core';
import {
  occurrenceOn,
  occurrences,
  occurrencesFrom,
  planDayAt,
} from './occurrences';

const scheduleOf = (first, timeZone, repeat) => ({
  startsAt: moment.tz(first, timeZone).valueOf(),
  timeZone,
  repeat,
});

const datesOf = (first, timeZone, repeat, count) =>
  occurrences(scheduleOf(first, timeZone, repeat), count).map(time =>
    moment.tz(time, timeZone).format('MM-DD HH:mm'),
  );

test.each([
  ['2027', '02-28'],
  ['2028', '02-29'],
])(
  'monthly from 31 January %s falls on %s, then returns to the 31st',
  (year, february) => {
    expect(
      datesOf(`${year}-01-31 19:00`, 'America/Los_Angeles', 'monthly', 4),
    ).toEqual([
      '01-31 19:00',
      `${february} 19:00`,
      '03-31 19:00',
      '04-30 19:00',
    ]);
  },
);

test('a plan that does not repeat has one date', () => {
  expect(datesOf('2027-01-31 19:00', 'Asia/Tokyo', 'none', 5)).toEqual([
    '01-31 19:00',
  ]);
});

test.each([
  ['America/New_York', '2027-03-04', 14 * DAY - HOUR],
  ['Europe/London', '2027-10-21', 14 * DAY + HOUR],
  ['Australia/Lord_Howe', '2027-03-25', 14 * DAY + HOUR / 2],
  ['Asia/Kolkata', '2027-03-04', 14 * DAY],
])('every other week keeps its hour on the wall in %s', (zone, day, gap) => {
  const [first, second] = occurrences(
    scheduleOf(`${day} 19:00`, zone, 'biweekly'),
    2,
  );
  expect(second - first).toBe(gap);
});

test('an hour that the clocks skip moves on for that date alone', () => {
  expect(datesOf('2027-03-07 02:30', 'America/New_York', 'weekly', 3)).toEqual([
    '03-07 02:30',
    '03-14 03:30',
    '03-21 02:30',
  ]);
});

test('a first date in an hour that comes twice stays the one that was picked', () => {
  const startsAt = Date.parse('2027-11-07T01:30-05:00');
  expect(
    occurrences(
      { startsAt, timeZone: 'America/New_York', repeat: 'weekly' },
      2,
    ),
  ).toEqual([startsAt, startsAt + 7 * DAY]);
});

test.each([
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/London',
  'Asia/Kathmandu',
])('a device in %s works out the same dates', TZ => {
  const schedule = scheduleOf(
    '2027-01-31 23:30',
    'America/New_York',
    'monthly',
  );
  // A process takes its time zone when it starts.
  const program = `JSON.stringify(require('./occurrences').occurrences(${JSON.stringify(schedule)}, 3))`;
  const printed = execFileSync(
    process.execPath,
    ['-r', 'tsx/cjs', '-p', program],
    {
      cwd: __dirname,
      env: { ...process.env, TZ },
      encoding: 'utf8',
    },
  );
  expect(JSON.parse(printed)).toEqual(
    ['2027-02-01T04:30Z', '2027-03-01T04:30Z', '2027-04-01T03:30Z'].map(
      Date.parse,
    ),
  );
});

test('jumping into a series finds the same dates as counting from its start', () => {
  const anySchedule = fc.record({
    startsAt: fc
      .integer({ min: 0, max: 70_000 })
      .map(step => Date.UTC(2026, 0) + (step * HOUR) / 2),
    timeZone: fc.constantFrom(
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'America/Santiago',
      'Europe/Berlin',
    ),
    repeat: fc.constantFrom('weekly', 'biweekly', 'monthly'),
  });
  fc.assert(
    fc.property(anySchedule, fc.nat(37), (schedule, turn) => {
      const [time, ...later] = occurrences(schedule, turn + 3).slice(turn);
      expect(occurrencesFrom(schedule, time + 1, 2)).toEqual(later);
      expect(occurrenceOn(schedule, planDayAt(schedule, time))).toBe(time);
      expect(
        occurrenceOn(schedule, planDayAt(schedule, time + 2 * DAY)),
      ).toBeUndefined();
    }),
    { seed: 4, numRuns: 200 },
  );
});
