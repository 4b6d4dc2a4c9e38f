import { arrayRemove, arrayUnion } from 'firebase/firestore';
import {
  collections,
  firstDateAfterEdit,
  rsvpIdOf,
  type Plan,
  type PlanFields,
  type PlanKey,
  type Rsvp,
} from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { changeRecord, writeRecordOnce } from './records';

type Chosen = PlanFields & Pick<Plan, 'placeId'>;

const PLANS_PAGE_SIZE = 10;

/** The plans that have a date still to come. */
export const plansFeed = (groupId: string) =>
  listFeed(collections.events(groupId), {
    where: [['nextAt', '>', 0]],
    orderBy: ['nextAt', 'asc'],
    pageSize: PLANS_PAGE_SIZE,
    keep: true,
  });

export const planFeed = ({ groupId, eventId }: PlanKey) =>
  recordFeed(collections.events(groupId), eventId, { keep: true });

export const comingDinnersFeed = (groupId: string, from: number) =>
  listFeed(collections.dinners(groupId), {
    where: [['mealAt', '>=', from]],
    orderBy: ['mealAt', 'asc'],
    pageSize: PLANS_PAGE_SIZE,
    keep: true,
  });

export const myRsvpsFeed = (groupId: string, userId: string, fromDay: string) =>
  listFeed(collections.rsvps(groupId), {
    where: [
      ['userId', '==', userId],
      ['day', '>=', fromDay],
    ],
    orderBy: ['day', 'asc'],
    pageSize: PLANS_PAGE_SIZE,
    keep: true,
  });

export const createPlan = (
  backend: Backend,
  plan: Chosen & Pick<Plan, 'id' | 'groupId' | 'authorId' | 'timeZone'>,
) =>
  writeRecordOnce(backend, collections.events(plan.groupId), plan.id, {
    ...plan,
    skippedDays: [],
    nextAt: plan.startsAt,
    isAnnounced: false,
  });

export const editPlan = (backend: Backend, plan: Plan, chosen: Chosen) =>
  changeRecord(backend, collections.events(plan.groupId), plan.id, {
    ...chosen,
    startsAt: firstDateAfterEdit(plan, chosen),
    nextAt: chosen.startsAt,
  });

export const setSkipped = (
  backend: Backend,
  { groupId, id }: Pick<Plan, 'groupId' | 'id'>,
  day: string,
  isSkipped: boolean,
) =>
  changeRecord(backend, collections.events(groupId), id, {
    skippedDays: isSkipped ? arrayUnion(day) : arrayRemove(day),
  });

export const sendRsvp = (backend: Backend, groupId: string, rsvp: Rsvp) =>
  writeRecordOnce(backend, collections.rsvps(groupId), rsvpIdOf(rsvp), rsvp, {
    isDone: ({ answer }) => answer === rsvp.answer,
    refusal: 'dateCalledOff',
  });
