import { DAY, HOUR, MINUTE, SECOND } from '../../domain';
import {
  agoWords,
  countdownWords,
  dayAndTimeWords,
  dayWords,
  lengthWords,
} from './words';

const friday = new Date(2027, 0, 8, 19, 0).getTime();

test.each([
  [0, 'Today'],
  [DAY, 'Tomorrow'],
  [-DAY, 'Yesterday'],
  [3 * DAY, 'Monday'],
  [-3 * DAY, 'Last Tuesday'],
  [7 * DAY, '15 Jan'],
  [-10 * DAY, '29 Dec 2026'],
])('a day %d ms away is called %s', (gap, words) => {
  expect(dayWords(friday + gap, friday)).toBe(words);
});

test('a time on the hour drops its minutes', () => {
  expect(dayAndTimeWords(friday, friday)).toBe('Today at 7 PM');
  expect(dayAndTimeWords(friday + 5 * MINUTE, friday)).toBe('Today at 7:05 PM');
});

test('something stamped a little ahead of the phone happened just now', () => {
  expect(agoWords(friday + SECOND, friday)).toBe('just now');
  expect(agoWords(friday - 5 * MINUTE, friday)).toBe('5 minutes ago');
});

test.each([
  [SECOND, '1 minute'],
  [90 * MINUTE, '1 hour 30 minutes'],
  [48 * HOUR, '48 hours'],
])('a length of %d ms is %s', (length, words) => {
  expect(lengthWords(length)).toBe(words);
});

test.each([
  [-SECOND, '00:00'],
  [1, '00:01'],
  [8 * MINUTE + 12 * SECOND, '08:12'],
  [HOUR - 1, '1h 00m'],
  [47 * HOUR + 8 * MINUTE, '47h 08m'],
])('a countdown with %d ms left reads %s', (left, words) => {
  expect(countdownWords(left)).toBe(words);
});
