import {
  fridayAtSeven,
  period,
  timeZone,
} from '../../../domain/places/testing/samplePlaces';
import { weekWords } from './weekWords';

const hoursOf = (...periods) =>
  Object.fromEntries(
    weekWords({ periods, timeZone }, fridayAtSeven).map(day => [
      day.name,
      day.hours,
    ]),
  );

test('a day lists lunch before dinner, and a day with neither is closed', () => {
  expect(
    hoursOf(period([1, 17], [1, 22]), period([1, 11, 30], [1, 14])),
  ).toMatchObject({
    Monday: '11:30 AM – 2 PM\n5 PM – 10 PM',
    Tuesday: 'Closed',
  });
});

test('a late night belongs to the day it began, across the week’s end too', () => {
  expect(hoursOf(period([6, 18], [0, 2]))).toMatchObject({
    Saturday: '6 PM – 2 AM',
    Sunday: 'Closed',
  });
});

test('a period of several days shows on each of them', () => {
  expect(hoursOf(period([5, 7], [0, 22]))).toMatchObject({
    Friday: '7 AM – 12 AM',
    Saturday: 'Open 24 hours',
    Sunday: '12 AM – 10 PM',
    Monday: 'Closed',
  });
});

test('a place that never closes is open all day, every day', () => {
  expect(Object.values(hoursOf(period([0, 0])))).toEqual(
    Array(7).fill('Open 24 hours'),
  );
});

test.each([
  [timeZone, 'Friday'],
  ['Asia/Tokyo', 'Saturday'],
])('today in %s is the place’s own %s', (zone, name) => {
  const week = weekWords({ periods: [], timeZone: zone }, fridayAtSeven);
  expect(week.filter(day => day.isToday)).toMatchObject([{ name }]);
});
