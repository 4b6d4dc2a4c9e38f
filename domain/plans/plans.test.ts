import {
  agendaOf,
  calendarEntries,
  dinnerOn,
  firstDateAfterEdit,
  followPlan,
  FURTHEST_PLAN,
  nextMeetingAt,
  planDayOf,
  planFormSchema,
  plannedDinnerId,
} from '..';

const at = time => Date.parse(`2027-${time}Z`);
const weekly = {
  id: 'e',
  groupId: 'g',
  title: 'Supper',
  startsAt: at('01-07T19:00'),
  timeZone: 'UTC',
  repeat: 'weekly',
  placeId: 'usual',
  skippedDays: [],
};
const monthEnd = { ...weekly, repeat: 'monthly', startsAt: at('01-31T19:00') };
const now = at('01-10T12:00');

describe('a date’s dinner', () => {
  const dinner = dinnerOn(weekly, '2027-01-14', undefined, now);

  test('has its plan’s time and place, and exists only on the plan’s days', () => {
    expect(dinner).toMatchObject({
      mealAt: at('01-14T19:00'),
      placeId: 'usual',
    });
    expect(dinnerOn(weekly, '2027-01-15', undefined, now)).toBeUndefined();
  });

  test('has an id that gives back its plan and day', () => {
    const date = { eventId: 'a_2020-01-01_b', day: '2027-01-14' };
    expect(planDayOf(plannedDinnerId(date))).toEqual(date);
  });

  test.each([
    ['skipped', { ...weekly, skippedDays: ['2027-01-14'] }],
    ['moved to another day', { ...weekly, startsAt: at('01-15T19:00') }],
    ['deleted', undefined],
  ])(
    'has no place once %s, and gets its own back when restored',
    (_how, plan) => {
      const dropped = followPlan(
        { ...dinner, ownPlaceId: 'winner' },
        plan,
        now,
      );
      expect(dropped).toMatchObject({ isSkipped: true, placeId: null });
      expect(followPlan(dropped, weekly, now)).toMatchObject({
        isSkipped: false,
        placeId: 'winner',
      });
    },
  );

  test('is history once it has begun, unless it is put back to later that day', () => {
    const begun = at('01-14T19:10');
    expect(followPlan(dinner, undefined, begun)).toBe(dinner);
    expect(followPlan(dinner, { ...weekly, placeId: 'other' }, begun)).toBe(
      dinner,
    );
    expect(
      followPlan(dinner, { ...weekly, startsAt: at('01-14T20:00') }, begun)
        .mealAt,
    ).toBe(at('01-14T20:00'));
  });
});

test('a weekly and a monthly plan list as one calendar, with no gap', () => {
  expect(agendaOf([monthEnd, weekly], now, 9).map(({ day }) => day)).toEqual(
    '01-14 01-21 01-28 01-31 02-04 02-11 02-18 02-25 02-28'
      .split(' ')
      .map(day => `2027-${day}`),
  );
});

test('the list reaches the furthest dinner that can be planned, and then ends', () => {
  const far = { ...weekly, repeat: 'none', startsAt: now + FURTHEST_PLAN };
  expect(agendaOf([weekly, far], now, 200).at(-1).plan).toBe(far);
});

test('the next meeting passes over skipped dates', () => {
  expect(
    nextMeetingAt(
      { ...weekly, skippedDays: ['2027-01-14', '2027-01-21'] },
      now,
    ),
  ).toBe(at('01-28T19:00'));
});

test.each([
  [{ title: ' \n' }, 'Give your plan a title'],
  [{ title: 'x'.repeat(61) }, 'Keep it to 60 characters'],
  [{ startsAt: now - 1 }, 'That time has passed. Pick a later one.'],
])('the editor refuses %j', (fields, message) => {
  const { error } = planFormSchema(now).safeParse({ ...monthEnd, ...fields });
  expect(error.issues).toMatchObject([{ message, path: Object.keys(fields) }]);
});

test.each([
  ['02-28T19:00', '01-31T19:00'],
  ['02-28T20:30', '01-31T20:30'],
  ['02-27T19:00', '02-27T19:00'],
])('a plan for the 31st, saved as %s, counts from %s', (picked, first) => {
  expect(
    firstDateAfterEdit(monthEnd, { repeat: 'monthly', startsAt: at(picked) }),
  ).toBe(at(first));
});

describe('in a calendar', () => {
  test('a series is one entry from its next date, with no place', () => {
    expect(calendarEntries(weekly, now)).toEqual([
      {
        title: 'Supper',
        timeZone: 'UTC',
        repeat: 'weekly',
        startsAt: at('01-14T19:00'),
      },
    ]);
  });

  test('a skipped date is left out', () => {
    expect(
      calendarEntries({ ...weekly, skippedDays: ['2027-01-28'] }, now),
    ).toMatchObject([
      { startsAt: at('01-14T19:00'), count: 2 },
      { startsAt: at('02-04T19:00'), count: undefined },
    ]);
  });

  test.each([
    [28, ['monthly']],
    [29, Array(12).fill('none')],
    [31, Array(12).fill('none')],
  ])('a monthly plan on day %i never misses February', (day, kinds) => {
    const entries = calendarEntries(
      { ...monthEnd, startsAt: at(`01-${day}T19:00`) },
      now,
    );
    expect(entries.map(({ repeat }) => repeat)).toEqual(kinds);
  });
});
