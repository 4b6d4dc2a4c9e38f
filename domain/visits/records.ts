import { collectionAt } from '../core';

export const busyLevels = ['quiet', 'moderate', 'packed'] as const;
export const noiseLevels = [1, 2, 3] as const;

export type BusyLevel = (typeof busyLevels)[number];
export type NoiseLevel = (typeof noiseLevels)[number];

/** What someone said after dinner. A part that they skipped is null. */
export interface VisitAnswers {
  busy: BusyLevel | null;
  noise: NoiseLevel | null;
  /** In minor units of `currency`: both are set, or neither. */
  costPerPerson: number | null;
  currency: string | null;
}

/** Someone who went to a dinner, as their group sees them. */
export type Diner = VisitAnswers;

/** One person at one of a group's dinners. */
export interface DinnerVisit extends VisitAnswers {
  id: string;
  userId: string;
  groupId: string;
  dinnerId: string;
  placeId: string;
  date: number;
  /**
   * Only `went` counts. Its owner took back one that is `removed`, which is kept so that the
   * dinner cannot make it again. One that is `calledOff` returns if its dinner does.
   */
  status: 'went' | 'removed' | 'calledOff';
  /** They said "I went", so it stands whatever they said beforehand. */
  isClaimed: boolean;
  /** When the after-dinner question is due, or null when none waits. */
  askAt: number | null;
}

/** A meal outside any group. Its question is asked as it is made, so none waits. */
interface SoloVisit extends Omit<DinnerVisit, keyof VisitKey> {
  groupId: null;
  dinnerId: null;
  askAt: null;
}

export type Visit = DinnerVisit | SoloVisit;

/** What everyone said of the place whose id it has. */
export interface PlaceTotals {
  answerCount: number;
  busy?: Partial<Record<BusyLevel, number>>;
  noise?: Partial<Record<NoiseLevel, number>>;
  /** By currency. */
  costs?: Record<string, { sum: number; count: number }>;
}

export interface CountedAnswers extends VisitAnswers {
  placeId: string;
}

export type VisitKey = Pick<DinnerVisit, 'groupId' | 'dinnerId'>;

export const visitIdOf = ({ groupId, dinnerId }: VisitKey) =>
  `${groupId}_${dinnerId}`;

export const visitCollections = {
  visits: (userId: string) => collectionAt<Visit>('users', userId, 'visits'),
  placeTotals: () => collectionAt<PlaceTotals>('placeTotals'),
  /** What each visit has put into the totals, so that exactly that can be taken out, even once it is deleted. */
  countedAnswers: () => collectionAt<CountedAnswers>('countedAnswers'),
  /** Dinners that people are going to, until the meal begins. */
  awaitedDinners: () =>
    collectionAt<VisitKey & { mealAt: number }>('awaitedDinners'),
};
