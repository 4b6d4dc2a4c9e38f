import assert from 'node:assert';
import { freshId, type TestPerson } from '../../../dev/testing/people';
import {
  DAY,
  occurrences,
  planDayAt,
  plannedDinnerId,
  rsvpIdOf,
  type Plan,
  type RsvpAnswer,
} from '../../../domain';
import type { Server } from '../../core/server';
import { copyRsvp } from '../copyRsvp';
import { tendPlan } from '../tendPlan';

/** Stores a plan as its author's phone would, and runs what each write sets off. */
export async function makePlan(
  server: Server,
  groupId: string,
  author: TestPerson,
  chosen?: Partial<Plan>,
) {
  const { db } = server;
  const key = { groupId, eventId: freshId() };
  const startsAt = chosen?.startsAt ?? server.now() + 2 * DAY;
  const plan: Plan = {
    id: key.eventId,
    groupId,
    authorId: author.uid,
    title: 'Supper club',
    startsAt,
    timeZone: 'UTC',
    repeat: 'weekly',
    placeId: null,
    skippedDays: [],
    nextAt: startsAt,
    isAnnounced: false,
    ...chosen,
  };
  const ref = db.events(groupId).doc(plan.id);
  await ref.set(plan);
  await tendPlan(server, key);

  function dateAt(turn: number) {
    const mealAt = occurrences(plan, turn + 1)[turn];
    assert(mealAt, 'The plan has no such date');
    const date = { eventId: plan.id, day: planDayAt(plan, mealAt) };
    const dinnerId = plannedDinnerId(date);
    return {
      date,
      mealAt,
      dinnerId,
      dinner: async () =>
        (await db.dinners(groupId).doc(dinnerId).get()).data(),
      async answer({ uid: userId }: TestPerson, answer: RsvpAnswer) {
        const after = { ...date, userId, answer };
        const rsvpId = rsvpIdOf(after);
        await db.rsvps(groupId).doc(rsvpId).set(after);
        await copyRsvp.run(server, {
          params: { groupId, rsvpId },
          before: undefined,
          after,
        });
      },
    };
  }

  return {
    key,
    dateAt,
    stored: async () => (await ref.get()).data(),
    async edit(changes: Partial<Plan>) {
      await ref.update(changes);
      await tendPlan(server, key);
    },
  };
}
