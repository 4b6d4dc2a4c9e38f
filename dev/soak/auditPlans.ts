import { occurrenceOn, planDayOf, plannedDinnerId } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import type { Server } from '../../functions/core/server';
import { broken } from './broken';
import type { Circle } from './world';

export async function auditPlans({ db }: Server, { id: groupId }: Circle) {
  const [group, plans, dinners, votes, rsvps] = await Promise.all([
    db.groups().doc(groupId).get(),
    db.events(groupId).get().then(recordsOf),
    db.dinners(groupId).get().then(recordsOf),
    db.votes(groupId).get().then(recordsOf),
    db.rsvps(groupId).get(),
  ]);
  const givenSinceJoining = rsvps.docs
    .filter(
      doc =>
        doc.updateTime.toMillis() >
        (group.data()?.members[doc.data().userId]?.joinedAt ?? Infinity),
    )
    .map(doc => doc.data());

  return dinners.flatMap(dinner => {
    const date = planDayOf(dinner.id);
    if (!date) {
      return [];
    }
    const plan = plans.find(({ id }) => id === date.eventId);
    const mealAt =
      plan &&
      !plan.skippedDays.includes(date.day) &&
      occurrenceOn(plan, date.day);
    const vote = votes.find(
      ({ dinnerId, status }) => dinnerId === dinner.id && status === 'open',
    );
    return broken(
      `Dinner ${dinner.id}`,
      mealAt
        ? {
            'is on when its plan says':
              !dinner.isSkipped && dinner.mealAt === mealAt,
            'is at its own place, or else its plan’s':
              dinner.placeId === (dinner.ownPlaceId ?? plan.placeId),
            'takes its vote along': !vote || vote.mealAt === mealAt,
            'has each RSVP': givenSinceJoining
              .filter(rsvp => plannedDinnerId(rsvp) === dinner.id)
              .every(({ userId, answer }) => dinner.rsvps[userId] === answer),
          }
        : {
            'is off when its plan says': dinner.isSkipped && !dinner.placeId,
            'has no vote once it is off': !vote,
          },
    );
  });
}
