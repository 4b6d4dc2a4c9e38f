import {
  collections,
  noAnswers,
  type Visit,
  type VisitAnswers,
} from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { changeRecord } from './records';

export const placeTotalsFeed = (placeId: string) =>
  recordFeed(collections.placeTotals(), placeId);

export const visitFeed = (userId: string, visitId: string) =>
  recordFeed(collections.visits(userId), visitId);

export const historyFeed = (userId: string) =>
  listFeed(collections.visits(userId), {
    where: [['status', '==', 'went']],
    orderBy: ['date', 'desc'],
    pageSize: 10,
    keep: true,
  });

/** The latest visits whose question is still to be answered or skipped, due or not. */
export const questionsFeed = (userId: string) =>
  listFeed(collections.visits(userId), {
    where: [['askAt', '>', 0]],
    orderBy: ['askAt', 'desc'],
    pageSize: 5,
    keep: true,
  });

/** It has no bound in time, which would change its key and lose the phone's copy, so coming dinners are in it too. */
export const memoryFeed = (groupId: string) =>
  listFeed(collections.dinners(groupId), {
    where: [['isSkipped', '==', false]],
    orderBy: ['mealAt', 'desc'],
    pageSize: 10,
    keep: true,
  });

export const membersReviewsFeed = (placeId: string, userIds: string[]) =>
  listFeed(collections.reviews(), {
    where: [
      ['placeId', '==', placeId],
      ['userId', 'in', userIds],
    ],
  });

type OwnVisit = Pick<Visit, 'id' | 'userId'>;

/** Whatever its owner does to a visit, its question is not asked again. */
const changeVisit = (
  backend: Backend,
  { id, userId }: OwnVisit,
  status: Visit['status'],
  answers: VisitAnswers,
) =>
  changeRecord(backend, collections.visits(userId), id, {
    ...answers,
    status,
    askAt: null,
  });

/** Also skips the question, with no answers, and puts back a removed visit, with its old ones. */
export const answerVisit = (
  backend: Backend,
  visit: OwnVisit,
  answers: VisitAnswers,
) => changeVisit(backend, visit, 'went', answers);

export const removeVisit = (backend: Backend, visit: OwnVisit) =>
  changeVisit(backend, visit, 'removed', noAnswers);
