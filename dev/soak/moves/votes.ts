import {
  collections,
  deciderOf,
  voteModes,
  type Choice,
  type PlanDay,
  type Vote,
} from '../../../domain';
import { myOpenVotesFeed, pastVotesFeed } from '../../../src/api/votes';
import { castBallot } from '../../../src/votes/ballot/draftActions';
import type { Dice } from '../../google/towns/dice';
import { voteRequest } from '../../testing/fixtures/openVote';
import { writeTo } from '../ledger';
import type { Turn } from '../world';
import { fromList, inMyGroups, myGroups, onEach } from './move';
import { firstDateOf, myPlans } from './plans';

const openVotes = ({ phone }: Turn) => phone.sees(myOpenVotesFeed(phone.uid));

function choiceIn({ mode, placeIds }: Vote, dice: Dice): Choice {
  if (dice.chance(0.1)) {
    return { satOut: true };
  }
  const swipes = Object.fromEntries(placeIds.map(id => [id, dice.chance(0.5)]));
  return mode === 'swipe' ? { swipes } : { ranking: dice.shuffle(placeIds) };
}

const isMineToDecide = (turn: Turn, vote: Vote) =>
  myGroups(turn).some(
    group =>
      group.id === vote.groupId &&
      deciderOf({ vote, group }) === turn.phone.uid,
  );

async function start(
  { phone, dice, ledger, curtailedPlanIds }: Turn,
  groupId: string,
  date?: PlanDay,
) {
  const request = voteRequest(groupId, { mode: dice.pick(voteModes), date });
  const { reply } = await phone.call('startVote', request);
  if (reply?.outcome === 'started' || reply?.outcome === 'alreadyOpen') {
    ledger.note(
      reply.outcome === 'started' ? 'acknowledged' : 'refused',
      writeTo(collections.votes(groupId), request.voteId, {
        starterId: phone.uid,
      }),
    );
  }
  if (date) {
    ledger.mayGo(
      path =>
        path.includes(`votes/${request.voteId}`) &&
        curtailedPlanIds.has(date.eventId),
    );
  }
}

export const startVote = onEach(myGroups, (turn, { id }) => start(turn, id));

export const startPlannedVote = fromList(myPlans, (turn, plan) =>
  start(turn, plan.groupId, firstDateOf(plan)),
);

export const cast = onEach(
  openVotes,
  ({ phone, dice, ledger, ballotPaths }, vote) => {
    const choice = choiceIn(vote, dice);
    const key = { groupId: vote.groupId, voteId: vote.id };
    const write = writeTo(collections.ballots(key), phone.uid, choice);
    phone.post(
      dispatch => dispatch(castBallot(vote, choice)),
      () => write,
    );
    ballotPaths.add(write.path);
    if (vote.eventId) {
      // "Not going" sits a planned vote out.
      ledger.excuse({ ...write, content: { satOut: true } });
    }
  },
);

export const endVote = onEach(
  turn => openVotes(turn)?.filter(vote => isMineToDecide(turn, vote)),
  async ({ phone, dice }, { groupId, id: voteId, dinnerId }) => {
    const first = dice.pick(['closeVote', 'settleVote'] as const);
    await phone.call(first, { groupId, voteId });
    if (dice.chance(0.3)) {
      await phone.call('settleVote', { groupId, voteId });
    }
    if (dice.chance(0.5)) {
      await phone.call('announceOnMyWay', { groupId, dinnerId });
    }
  },
);

export const switchWinner = fromList(
  inMyGroups(pastVotesFeed),
  ({ phone }, { groupId, id: voteId, winnerPlaceId, passedOver }) =>
    phone.call(
      'switchToRunnerUp',
      { groupId, voteId, fromPlaceId: String(winnerPlaceId) },
      writeTo(collections.votes(groupId), voteId, {
        passedOver: [...passedOver, winnerPlaceId],
      }),
    ),
  isMineToDecide,
);
