import { answerOnRelease } from './answerOnRelease';

test.each([
  ['a slow drag far to the right is a yes', 120, 0, true],
  ['a slow drag far to the left is a no', -120, 0, false],
  ['a short, quick flick counts', 40, 900, true],
  ['a short, slow drag casts nothing', 60, 50, undefined],
  ['a twitch casts nothing, however quick', 12, 3000, undefined],
  ['a card thrown back to the middle casts nothing', 120, -3000, undefined],
])('%s', (_rule, distance, speed, answer) => {
  expect(answerOnRelease(distance, speed)).toBe(answer);
});
