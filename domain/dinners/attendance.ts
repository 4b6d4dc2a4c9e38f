import { HOUR } from '../core';
import type { Dinner } from './records';

const DINNER_LASTS = 6 * HOUR;

/** Those who said "On my way", in the order they said it. */
export const whoIsComing = ({ onTheWay }: Pick<Dinner, 'onTheWay'>) =>
  Object.entries(onTheWay)
    .sort(([, a], [, b]) => a - b)
    .map(([userId]) => userId);

/** From then on it is history: nobody sets off for it, and its place stays. */
export const isDinnerOver = ({ mealAt }: Pick<Dinner, 'mealAt'>, now: number) =>
  now >= mealAt + DINNER_LASTS;
