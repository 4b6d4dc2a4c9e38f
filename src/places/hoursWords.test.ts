import { hoursWords } from './hoursWords';

const fridaysInTokyo = {
  timeZone: 'Asia/Tokyo',
  periods: [
    {
      open: { day: 5, hour: 17, minute: 30 },
      close: { day: 5, hour: 23, minute: 0 },
    },
  ],
};

function read(place, time) {
  const { lead, rest = '' } = hoursWords(
    place,
    Date.parse(`2027-01-${time}:00+09:00`),
  );
  return lead + rest;
}

test.each([
  ['08T12:00', 'Closed · opens 5:30 PM'],
  ['08T19:00', 'Open until 11 PM'],
  ['08T22:40', 'Closes soon · 11 PM'],
  ['09T19:00', 'Closed · opens Fri 5:30 PM'],
])('hours are told by the place’s own clock: at %s, %s', (time, words) => {
  expect(read(fridaysInTokyo, time)).toBe(words);
});

test('a place with no hours is called neither open nor closed', () => {
  expect(read({}, '08T19:00')).toBe('Hours unknown');
});

test.each([
  ['CLOSED_PERMANENTLY', 'Closed for good'],
  ['CLOSED_TEMPORARILY', 'Closed for the time being'],
])(
  'a place that is %s is never called open, whatever its hours',
  (businessStatus, lead) => {
    const periods = [{ open: { day: 0, hour: 0, minute: 0 } }];
    expect(hoursWords({ businessStatus, periods }, 0)).toEqual({
      lead,
      tone: 'error',
    });
  },
);
