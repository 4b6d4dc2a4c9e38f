import type { Move, Turn } from '../world';
import { markPaid, split } from './bills';
import { favour, join, leave, say } from './groups';
import { answerPoll, ask, closePoll, plan, rsvp } from './plans';
import { cast, endVote, startVote } from './votes';

type Odds = [Move, number][];

const restart: Move = ({ phone }) => [phone.restart];
const goOffline: Move = ({ phone }) => [() => phone.setOnline(false)];
const goOnline: Move = ({ phone }) => [() => phone.setOnline(true)];

const anywhere: Odds = [
  [cast, 36],
  [say, 10],
  [favour, 5],
  [restart, 5],
];

const offline: Odds = [...anywhere, [goOnline, 20]];

const online: Odds = [
  ...anywhere,
  [goOffline, 6],
  [startVote, 9],
  [endVote, 25],
  [plan, 2],
  [rsvp, 7],
  [ask, 3],
  [answerPoll, 8],
  [closePoll, 8],
  [split, 4],
  [markPaid, 9],
  [join, 3],
  [leave, 3],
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
