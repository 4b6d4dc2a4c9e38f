import { planNamedIn } from './planNamedIn';

const at = time => time && new Date(`2027-${time}`).getTime();
const fridayAfternoon = at('01-08T15:00');

test.each([
  ['Saturday 8pm', undefined, '01-09T20:00'],
  ['Sat at 8', undefined, '01-09T20:00'],
  ['Friday', undefined, '01-08T19:00'],
  ['7:30', undefined, '01-08T19:30'],
  ['14 Feb', undefined, '02-14T19:00'],
  ['Sunday lunch', 'Sunday lunch', '01-10T12:00'],
  ['Breakfast on Sunday at 9', 'Breakfast on Sunday at 9', '01-10T09:00'],
  ['Picnic', 'Picnic', undefined],
  ['Pier 39', 'Pier 39', undefined],
  ['3/4', '3/4', undefined],
])('“%s” is a plan called %s at %s', (option, title, time) => {
  expect(planNamedIn(option, fridayAfternoon, fridayAfternoon)).toEqual({
    title,
    startsAt: at(time),
  });
});

test('“Tomorrow” counts from the day of asking, and is not offered once past', () => {
  const startsAt = now =>
    planNamedIn('Tomorrow', fridayAfternoon, at(now)).startsAt;

  expect(startsAt('01-09T09:00')).toBe(at('01-09T19:00'));
  expect(startsAt('01-10T09:00')).toBeUndefined();
});
