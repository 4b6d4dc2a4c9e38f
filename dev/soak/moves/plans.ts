import {
  collections,
  DAY,
  MINUTE,
  planDayAt,
  rsvpAnswers,
  rsvpIdOf,
  type Plan,
} from '../../../domain';
import {
  createPlan,
  editPlan,
  plansFeed,
  setSkipped,
} from '../../../src/api/plans';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import type { Turn } from '../world';
import { fromList, inMyGroups, myGroups, onEach, queueAnswer } from './move';
import { places } from './places';

/** Time enough for a vote, near enough to set off for, and begun by the last audit. */
const SOON = 50 * MINUTE;

export const myPlans = inMyGroups(plansFeed);

const isMine = ({ phone }: Turn, { authorId }: Plan) => authorId === phone.uid;

export const firstDateOf = (plan: Plan) => ({
  eventId: plan.id,
  day: planDayAt(plan, plan.startsAt),
});

export const makePlan = onEach(myGroups, ({ phone, dice }, { id: groupId }) => {
  const made = {
    id: freshId(),
    groupId,
    authorId: phone.uid,
    title: freshId(),
    startsAt: Date.now() + SOON,
    timeZone: 'UTC',
    repeat: 'weekly',
    placeId: dice.pick([...places(), null]),
  } satisfies Partial<Plan>;
  return phone.request(
    backend => createPlan(backend, made),
    writeTo(collections.events(groupId), made.id, { title: made.title }),
  );
});

export const movePlan = fromList(
  myPlans,
  ({ phone, dice, curtailedPlanIds }, plan) => {
    const chosen = {
      title: freshId(),
      startsAt: Date.now() + SOON + dice.pick([0, 0, DAY]),
      repeat: plan.repeat,
      placeId: dice.pick(places()),
    };
    if (planDayAt(plan, chosen.startsAt) !== firstDateOf(plan).day) {
      curtailedPlanIds.add(plan.id);
    }
    return phone.request(
      backend => editPlan(backend, plan, chosen),
      writeTo(collections.events(plan.groupId), plan.id, chosen),
    );
  },
  isMine,
);

export const skipDate = fromList(
  myPlans,
  ({ phone, curtailedPlanIds }, plan) => {
    const { day } = firstDateOf(plan);
    curtailedPlanIds.add(plan.id);
    return phone.request(backend =>
      setSkipped(backend, plan, day, !plan.skippedDays.includes(day)),
    );
  },
  isMine,
);

export const deletePlan = fromList(
  myPlans,
  ({ phone, curtailedPlanIds }, { groupId, id }) => {
    curtailedPlanIds.add(id);
    return phone.call(
      'deletePlan',
      { groupId, eventId: id },
      writeTo(collections.events(groupId), id, null),
    );
  },
  isMine,
);

export const pickPlace = fromList(myPlans, ({ phone, dice }, plan) =>
  phone.call('setDatePlace', {
    ...firstDateOf(plan),
    groupId: plan.groupId,
    placeId: dice.pick([...places(), null]),
  }),
);

export const rsvp = fromList(myPlans, (turn, plan) => {
  const { groupId } = plan;
  const said = { ...firstDateOf(plan), answer: turn.dice.pick(rsvpAnswers) };
  const id = rsvpIdOf({ ...said, userId: turn.phone.uid });
  queueAnswer(
    turn,
    { kind: 'rsvp', groupId, ...said },
    writeTo(collections.rsvps(groupId), id, said),
  );
});
