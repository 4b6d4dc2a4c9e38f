import { union } from 'es-toolkit';
import { DAY, HOUR } from '../core';
import { hasBegun, whoIsComing } from '../dinners/attendance';
import type { Dinner } from '../dinners/records';
import { hasAnswers, noAnswers } from './answers';
import { visitIdOf, type DinnerVisit, type Visit } from './records';

const QUESTION_DELAY = 2 * HOUR;
const QUESTION_WAITS = 7 * DAY;

export type SeatedDinner = Dinner & { placeId: string };

export const isSeated = (dinner: Dinner): dinner is SeatedDinner =>
  dinner.placeId !== null && !dinner.isSkipped;

/** The meal has begun, at a place. */
export const wasHeld = (dinner: Dinner, now: number): dinner is SeatedDinner =>
  isSeated(dinner) && hasBegun(dinner, now);

export const whoSaidGoing = ({ rsvps }: Dinner) =>
  Object.keys(rsvps).filter(userId => rsvps[userId] === 'going');

/** Those who get a visit without asking for one. */
export const presumedDiners = (dinner: Dinner, now: number) =>
  isSeated(dinner)
    ? union(
        whoIsComing(dinner),
        hasBegun(dinner, now) ? whoSaidGoing(dinner) : [],
      )
    : [];

const questionTime = ({ mealAt, onTheWay }: Dinner, userId: string) =>
  Math.max(mealAt, onTheWay[userId] ?? 0) + QUESTION_DELAY;

export const isQuestionDue = ({ askAt }: Pick<Visit, 'askAt'>, now: number) =>
  askAt !== null && now >= askAt && now < askAt + QUESTION_WAITS;

export const newVisit = (
  dinner: SeatedDinner,
  userId: string,
): DinnerVisit => ({
  id: visitIdOf({ groupId: dinner.groupId, dinnerId: dinner.id }),
  userId,
  groupId: dinner.groupId,
  dinnerId: dinner.id,
  placeId: dinner.placeId,
  date: dinner.mealAt,
  status: 'went',
  isClaimed: false,
  askAt: questionTime(dinner, userId),
  ...noAnswers,
});

/** What a visit should be, given how its dinner stands now. */
export function visitFollowing(
  dinner: Dinner,
  visit: Visit,
  now: number,
): DinnerVisit {
  const moved = {
    ...visit,
    groupId: dinner.groupId,
    dinnerId: dinner.id,
    placeId: dinner.placeId ?? visit.placeId,
    date: dinner.mealAt,
  };
  if (visit.status === 'removed') {
    return moved;
  }
  const isVouchedFor = visit.isClaimed || hasAnswers(visit);
  const stands = isVouchedFor
    ? isSeated(dinner)
    : presumedDiners(dinner, now).includes(visit.userId);
  if (!stands) {
    return { ...moved, status: 'calledOff', askAt: null };
  }
  const isUnasked =
    visit.status === 'calledOff' ? !hasAnswers(visit) : visit.askAt !== null;
  return {
    ...moved,
    status: 'went',
    askAt: isUnasked ? questionTime(dinner, visit.userId) : null,
  };
}
