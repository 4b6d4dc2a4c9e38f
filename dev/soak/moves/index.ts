import type { Turn } from '../world';
import * as bills from './bills';
import * as chat from './chat';
import * as groups from './groups';
import { atAnyTime, type Move } from './move';
import * as places from './places';
import * as plans from './plans';
import * as votes from './votes';

type Odds = [Move, number][];

const restart = atAnyTime(({ phone }) => phone.restart());
const goOffline = atAnyTime(({ phone }) => phone.setOnline(false));
const goOnline = atAnyTime(({ phone }) => phone.setOnline(true));

const anywhere: Odds = [
  [votes.cast, 50],
  [chat.say, 10],
  [places.favour, 4],
  [restart, 6],
];

const offline: Odds = [...anywhere, [goOnline, 30]];

const online: Odds = [
  ...anywhere,
  [goOffline, 7],
  [votes.startVote, 9],
  [votes.startPlannedVote, 5],
  [votes.endVote, 30],
  [votes.switchWinner, 6],
  [plans.makePlan, 3],
  [plans.movePlan, 6],
  [plans.skipDate, 5],
  [plans.deletePlan, 2],
  [plans.pickPlace, 2],
  [plans.rsvp, 8],
  [chat.ask, 3],
  [chat.answerPoll, 6],
  [chat.closePoll, 8],
  [bills.split, 4],
  [bills.markPaid, 9],
  [bills.deleteSplit, 3],
  [places.review, 3],
  [places.eatAlone, 2],
  [places.claimVisit, 6],
  [places.answerAfterDinner, 9],
  [groups.createGroup, 1],
  [groups.join, 6],
  [groups.leave, 2],
  [groups.removeMember, 6],
  [groups.deleteGroup, 3],
  [groups.renameGroup, 2],
  [groups.rename, 2],
  [groups.deleteAccount, 1],
];

export async function takeTurn(turn: Turn) {
  const { phone, dice } = turn;
  const possible = (phone.isOnline() ? online : offline)
    .map(([move, weight]) => [move(turn), weight] as const)
    .filter(([plays]) => plays.length > 0);
  if (phone.isOnline() && dice.chance(0.15)) {
    phone.loseNextReplies();
  }
  await dice.pick(dice.weighted(possible))();
}
