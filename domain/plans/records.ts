import { z } from 'zod';
import { collectionAt, idSchema } from '../core';
import type { RsvpAnswer } from '../dinners/records';

export const repeats = ['none', 'weekly', 'biweekly', 'monthly'] as const;

export type Repeat = (typeof repeats)[number];

export interface Schedule {
  /** The first date, from which every repeat is counted. */
  startsAt: number;
  /** An IANA name. Repeats keep their wall-clock time there. */
  timeZone: string;
  repeat: Repeat;
}

/** One dinner or a series of them. */
export interface Plan extends Schedule {
  id: string;
  groupId: string;
  authorId: string;
  title: string;
  /** For each date that has no place of its own. */
  placeId: string | null;
  skippedDays: string[];
  /** The first date that is not over, skipped or not. The server moves it on, and clears it after the last. */
  nextAt: number | null;
  /** Set by the server once the chat has been told. */
  isAnnounced: boolean;
}

export const planKeySchema = z.object({ groupId: idSchema, eventId: idSchema });

export type PlanKey = z.infer<typeof planKeySchema>;

/** A date is known by its day in the plan's time zone, "2027-01-31", so it outlives a change of hour. */
export const planDaySchema = z.object({ eventId: idSchema, day: z.iso.date() });

export type PlanDay = z.infer<typeof planDaySchema>;

export const rsvpAnswers = ['going', 'maybe', 'notGoing'] as const;

export interface Rsvp extends PlanDay {
  userId: string;
  answer: RsvpAnswer;
}

export const rsvpIdOf = ({ eventId, day, userId }: Omit<Rsvp, 'answer'>) =>
  `${eventId}_${day}_${userId}`;

export const plannedDinnerId = ({ eventId, day }: PlanDay) =>
  `plan_${eventId}_${day}`;

/** The reverse of `plannedDinnerId`. Undefined for an unplanned dinner. */
export function planDayOf(dinnerId: string): PlanDay | undefined {
  const [, eventId, day] = /^plan_(.+)_(\d{4}-\d\d-\d\d)$/.exec(dinnerId) ?? [];
  return eventId && day ? { eventId, day } : undefined;
}

export const planCollections = {
  events: (groupId: string) => collectionAt<Plan>('groups', groupId, 'events'),
  rsvps: (groupId: string) => collectionAt<Rsvp>('groups', groupId, 'rsvps'),
};
