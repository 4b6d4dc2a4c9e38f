import { DAY, HOUR, MINUTE } from '../../domain';
import { inviteLifeWords } from './groupWords';

test.each([
  [7 * DAY - MINUTE, 'Works for 7 more days'],
  [2 * DAY, 'Works for 2 more days'],
  [30 * HOUR, 'Works for 30 more hours'],
  [HOUR, 'Runs out soon'],
])('an invite with %d ms left says “%s”', (timeLeft, words) => {
  expect(inviteLifeWords(timeLeft)).toBe(words);
});
