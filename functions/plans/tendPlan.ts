import { isEqual, pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  comingSkips,
  DINNER_LASTS,
  followPlan,
  nextAtOf,
  planDayAt,
  type Dinner,
  type Plan,
  type PlanKey,
} from '../../domain';
import { postNews } from '../chat/postNews';
import { recordsOf } from '../core/database';
import type { Chore } from '../core/feature';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { whenWritten } from '../core/triggers';
import { keepVoteInStep } from '../votes/keepVoteInStep';
import { openVotesOf } from '../votes/voteState';
import { keepWinnersInStep } from './keepWinnersInStep';
import { findPlannedDinner } from './plannedDinner';

function moveOn(server: Server, tx: Transaction, plan: Plan, now: number) {
  const { id: eventId, groupId } = plan;
  const kept = {
    nextAt: nextAtOf(plan, now),
    skippedDays: comingSkips(plan, now),
    isAnnounced: true,
  };
  if (!isEqual({ ...plan, ...kept }, plan)) {
    tx.update(server.db.events(groupId).doc(eventId), kept);
  }
  if (!plan.isAnnounced) {
    postNews(server, tx, groupId, plan.authorId, { type: 'plan', eventId });
  }
}

function changeDinner(
  { db }: Server,
  tx: Transaction,
  before: Dinner,
  after: Dinner,
) {
  const { id, groupId, voteId, mealAt } = after;
  if (!isEqual(before, after)) {
    tx.update(
      db.dinners(groupId).doc(id),
      pick(after, ['mealAt', 'placeId', 'isSkipped']),
    );
  }
  if (voteId && mealAt !== before.mealAt) {
    tx.update(db.votes(groupId).doc(voteId), { mealAt });
  }
}

/** Brings a plan's coming dinners and their votes into line with it, or with its absence. Safe to repeat. */
export const tendPlan = (server: Server, { groupId, eventId }: PlanKey) =>
  server.db.transaction(async tx => {
    const { db } = server;
    const now = server.now();
    const plan = (await tx.get(db.events(groupId).doc(eventId))).data();
    const nextAt = plan && nextAtOf(plan, now);
    const nextDate = plan &&
      nextAt && { eventId, day: planDayAt(plan, nextAt) };
    const [dinners, openVotes, next] = await Promise.all([
      tx
        .get(
          db
            .dinners(groupId)
            .where('eventId', '==', eventId)
            .where('mealAt', '>', now - DINNER_LASTS),
        )
        .then(recordsOf),
      tx.get(openVotesOf(server, groupId)).then(recordsOf),
      nextDate && findPlannedDinner(server, groupId, nextDate, tx),
    ]);
    const changes = dinners.map(before => ({
      before,
      after: followPlan(before, plan, now),
    }));
    const movesWinner = changes.some(
      ({ before, after }) => before.voteId && !isEqual(before, after),
    );
    const group =
      movesWinner && (await tx.get(db.groups().doc(groupId))).data();

    if (group) {
      keepWinnersInStep(server, tx, group, changes);
    }
    if (plan) {
      moveOn(server, tx, plan, now);
    }
    // The next date is always stored, so that it is remembered even if nobody answers.
    if (next && !next.isStored) {
      next.change(tx, {});
    }
    for (const { before, after: dinner } of changes) {
      changeDinner(server, tx, before, dinner);
      openVotes
        .filter(vote => vote.dinnerId === dinner.id)
        .forEach(vote => keepVoteInStep(server, tx, vote, dinner));
    }
  });

export const tendWrittenPlan = whenWritten<Plan>()(
  'tendWrittenPlan',
  'groups/{groupId}/events/{eventId}',
  (server, { params }) => tendPlan(server, params),
);

export const movePlansOn: Chore = async server => {
  const due = await server.db
    .all('events')
    .where('nextAt', '<=', server.now() - DINNER_LASTS)
    .get();
  await attemptEach(recordsOf(due), ({ groupId, id }) =>
    tendPlan(server, { groupId, eventId: id }),
  );
};
