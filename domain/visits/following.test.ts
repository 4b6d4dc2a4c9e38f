import { isQuestionDue, newVisit, presumedDiners, visitFollowing } from '.';
import { DAY, HOUR } from '../core';
import { sampleDinner } from './testing/sampleDinner';

const mealAt = 19 * HOUR;
const dinner = sampleDinner({
  mealAt,
  rsvps: { maya: 'going', sam: 'maybe', alex: 'notGoing' },
});
const visit = newVisit(dinner, 'maya');

test('Going counts once the meal has begun at a place', () => {
  expect(presumedDiners(dinner, mealAt - 1)).toEqual([]);
  expect(presumedDiners(dinner, mealAt)).toEqual(['maya']);
  expect(presumedDiners({ ...dinner, placeId: null }, mealAt)).toEqual([]);
  expect(presumedDiners({ ...dinner, isSkipped: true }, mealAt)).toEqual([]);
});

test('the question comes two hours after the meal time or "On my way", whichever is later', () => {
  const askAt = maya =>
    newVisit({ ...dinner, onTheWay: { maya } }, 'maya').askAt;
  expect([visit.askAt, askAt(18 * HOUR), askAt(20 * HOUR)]).toEqual([
    21 * HOUR,
    21 * HOUR,
    22 * HOUR,
  ]);
});

test('a question waits for a week', () => {
  expect(
    [-1, 0, 7 * DAY - 1, 7 * DAY].map(later =>
      isQuestionDue(visit, visit.askAt + later),
    ),
  ).toEqual([false, true, true, false]);
});

test('a skipped question is not asked again when the dinner moves', () => {
  expect(
    visitFollowing(
      { ...dinner, placeId: 'forno' },
      { ...visit, askAt: null },
      mealAt,
    ),
  ).toMatchObject({
    placeId: 'forno',
    askAt: null,
  });
});

test('taking back Going takes back the visit, unless its owner has vouched for it', () => {
  const without = { ...dinner, rsvps: { maya: 'notGoing' } };
  expect(
    [{}, { isClaimed: true }, { noise: 2 }].map(
      changes =>
        visitFollowing(without, { ...visit, ...changes }, mealAt).status,
    ),
  ).toEqual(['calledOff', 'went', 'went']);
});

test('a dinner that is put off asks after its new time', () => {
  const later = { ...dinner, mealAt: mealAt + DAY };
  const waiting = visitFollowing(later, visit, mealAt);
  expect(waiting).toMatchObject({ status: 'calledOff', askAt: null });
  expect(visitFollowing(later, waiting, later.mealAt)).toMatchObject({
    status: 'went',
    askAt: visit.askAt + DAY,
  });
});
