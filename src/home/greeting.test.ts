import { greetingAt } from './greeting';

test.each([
  [1, 'Good evening', 'Where to tonight?'],
  [8, 'Good morning', 'Where to today?'],
  [12, 'Good afternoon', 'Where to today?'],
  [15, 'Good afternoon', 'Where to tonight?'],
  [18, 'Good evening', 'Where to tonight?'],
])('at %d o’clock Home says “%s” and asks “%s”', (hour, hello, question) => {
  expect(greetingAt(new Date(2027, 0, 8, hour).getTime())).toEqual({
    hello,
    question,
  });
});
