import {
  DAY,
  isTakingBallots,
  mealTimeProblem,
  PLACE_LIFETIME,
  Refusal,
  roundCenter,
  scheduleVote,
  scheduleVoteFor,
  whoMayCome,
  type BallotFailure,
  type CheckedRequest,
  type Dinner,
  type Point,
  type Vote,
  type VoteStart,
} from '../../domain';
import { buildBallot, type BuiltBallot } from '../ballot/buildBallot';
import { defineAction } from '../core/feature';
import { spendAllowance, type RateLimit } from '../core/rateLimit';
import type { Server } from '../core/server';
import { readGroupAs } from '../groups/readGroupAs';
import { readPlannedDinner } from '../plans/plannedDinner';
import { addPhotos } from './changeCards';
import { closeIfDue } from './closeIfDue';
import { readTastes } from './readTastes';
import { checkStart, sendTo, storeVote } from './storeVote';

const BUILDS: RateLimit = {
  max: 30,
  per: DAY,
  message:
    'You’ve built 30 ballots today, the most in a day. Ask a friend to start this one.',
};

const voteFrom = (
  request: CheckedRequest<'startVote'>,
  starterId: string,
  now: number,
  dinner: Dinner | undefined,
): Vote => ({
  id: request.voteId,
  groupId: request.groupId,
  dinnerId: dinner?.id ?? request.voteId,
  eventId: dinner?.eventId ?? null,
  starterId,
  memberIds: [],
  mode: request.mode,
  filters: request.filters,
  ...(dinner
    ? scheduleVoteFor(dinner, request.minutes, now)
    : scheduleVote(request, now)),
  status: 'building',
  placeIds: [],
  widenedToKm: null,
  failure: null,
  result: null,
  draw: null,
  winnerPlaceId: null,
  passedOver: [],
  createdAt: now,
});

/** Phones see the vote as soon as it has cards. The photos follow a Google round trip later. */
async function open(
  server: Server,
  vote: Vote,
  center: Point,
  {
    cards,
    widenedToKm,
    withPhotos,
  }: Extract<BuiltBallot, { outcome: 'built' }>,
): Promise<VoteStart> {
  const placeIds = cards.map(card => card.placeId);
  const instead = await storeVote(
    server,
    { ...vote, status: 'open', placeIds, widenedToKm },
    { center, cards, purgeAt: server.now() + PLACE_LIFETIME },
  );
  if (instead) {
    return instead;
  }
  await addPhotos(server, vote, await withPhotos);
  return { outcome: 'started', voteId: vote.id };
}

async function openOrFail(
  server: Server,
  vote: Vote,
  center: Point,
  built: BuiltBallot,
): Promise<VoteStart> {
  const fail = (failure: BallotFailure) =>
    storeVote(server, { ...vote, status: 'failed', failure });

  switch (built.outcome) {
    case 'built':
      return open(server, vote, center, built);
    case 'failed': {
      const { outcome, failure } = built;
      return (await fail(failure)) ?? { outcome, failure };
    }
    case 'ownPlaceFiltered': {
      const { outcome, placeId, loosen } = built;
      const instead = await fail({ cause: 'noMatch', loosen });
      return instead ?? { outcome, placeId, loosen };
    }
  }
}

async function readDinnerToDecide(
  server: Server,
  { groupId, date }: CheckedRequest<'startVote'>,
  uid: string,
) {
  if (!date) {
    return undefined;
  }
  const group = await readGroupAs(server, groupId, uid);
  const { dinner } = await readPlannedDinner(server, groupId, date);
  if (whoMayCome(group, dinner).length === 0) {
    throw new Refusal('nobodyGoing');
  }
  return dinner;
}

export const startVote = defineAction('startVote', {
  async run(server, request, { uid }) {
    const dinner = await readDinnerToDecide(server, request, uid);
    const vote = voteFrom(request, uid, server.now(), dinner);
    const { group, earlier } = await checkStart(server, vote);
    if (earlier) {
      if (earlier.id === vote.id || isTakingBallots(earlier, vote.createdAt)) {
        return sendTo(earlier, vote);
      }
      // Its time is up, and the sweep has not come round yet.
      await closeIfDue(server, { groupId: group.id, voteId: earlier.id });
    }
    const problem = mealTimeProblem(
      { ...request, mealAt: dinner?.mealAt ?? request.mealAt },
      vote.createdAt,
    );
    if (problem) {
      throw new Refusal(problem);
    }
    // Spent here, so that a repeated request and a second starter cost nothing.
    const [members] = await Promise.all([
      readTastes(server, group, dinner),
      spendAllowance(server, `startVote/${uid}`, BUILDS),
    ]);

    const center = roundCenter(request.center);
    const [built] = await Promise.all([
      buildBallot(server, {
        members,
        center,
        filters: vote.filters,
        mealAt: vote.mealAt,
        recentWinnerIds: group.recentWinners.map(({ placeId }) => placeId),
        ownPlaceIds: request.ownPlaceIds,
      }),
      storeVote(server, vote),
    ]);
    const [reply] = await Promise.all([
      openOrFail(server, vote, center, built),
      built.cached,
    ]);
    return reply;
  },
});
