import { HOUR } from '../core';
import type { Dinner, RsvpAnswer } from './records';

export const DINNER_LASTS = 6 * HOUR;

const LONGEST_JOURNEY = 3 * HOUR;

/** Those who said "On my way", in the order they said it. */
export const whoIsComing = ({ onTheWay }: Pick<Dinner, 'onTheWay'>) =>
  Object.entries(onTheWay)
    .sort(([, a], [, b]) => a - b)
    .map(([userId]) => userId);

/** From then on it is history: nobody sets off for it, and its place stays. */
export const isDinnerOver = ({ mealAt }: Pick<Dinner, 'mealAt'>, now: number) =>
  now >= mealAt + DINNER_LASTS;

export const hasBegun = ({ mealAt }: Pick<Dinner, 'mealAt'>, now: number) =>
  now >= mealAt;

export const isSameMeal = (
  a: Pick<Dinner, 'mealAt'>,
  b: Pick<Dinner, 'mealAt'>,
) => Math.abs(a.mealAt - b.mealAt) < DINNER_LASTS;

/** A dinner may have its place days ahead, when "On my way" would make a visit of nothing. */
export const isTooEarlyToSetOff = (
  { mealAt }: Pick<Dinner, 'mealAt'>,
  now: number,
) => now < mealAt - LONGEST_JOURNEY;

/** The present members who gave that answer, or with none, who have not answered. */
export const whoAnswered = (
  { memberIds }: { memberIds: string[] },
  { rsvps }: Pick<Dinner, 'rsvps'>,
  answer: RsvpAnswer | undefined,
) => memberIds.filter(id => rsvps[id] === answer);

/** Whose tastes and diets count: everyone who has not said "Not going". */
export const whoMayCome = (
  { memberIds }: { memberIds: string[] },
  dinner: Pick<Dinner, 'rsvps'> | undefined,
) => memberIds.filter(id => dinner?.rsvps[id] !== 'notGoing');
