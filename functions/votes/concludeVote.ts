import { invariant } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  candidatesAfterClose,
  canSettle,
  countVote,
  obstacleToSettling,
  reasonToClose,
  Refusal,
  type VoteKey,
  type VoteResult,
  type VoteState,
} from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { drawWinner } from './drawWinner';
import { setWinner, type Verdict } from './setWinner';
import { readVoteAsDecider, readVoteState } from './voteState';

/** Close now or Settle It. */
interface Demand {
  uid: string;
  to: 'close' | 'settle';
}

/** The final count of an open vote, or undefined while it should run on. */
async function finalCount(
  { db }: Server,
  tx: Transaction,
  { vote, now }: VoteState,
  demand: Demand | undefined,
): Promise<VoteResult | undefined> {
  const { id: voteId, groupId, mode, placeIds } = vote;
  const [ballots, deck] = await Promise.all([
    tx.get(db.ballots({ groupId, voteId })).then(recordsOf),
    tx.get(db.decks(groupId).doc(voteId)),
  ]);
  const closedBy = reasonToClose(vote, ballots, now) ?? (demand && 'starter');
  // A vote that outlived its cards still has to end.
  const places =
    deck.data()?.cards ?? placeIds.map(placeId => ({ placeId, distanceKm: 0 }));
  return (
    closedBy && {
      ...countVote({ mode, places, ballots }),
      closedBy,
      closedAt: now,
    }
  );
}

function byCount(result: VoteResult, demand: Demand | undefined): Verdict {
  const [leader] = result.standings;
  invariant(leader, 'A vote opens with at least one place');
  return {
    placeId: leader.placeId,
    how: 'count',
    by: demand && result.closedBy === 'starter' ? demand.uid : null,
    changes: { status: 'closed', result },
  };
}

function byDraw(
  { vote, now }: VoteState,
  result: VoteResult,
  { uid }: Demand,
): Verdict {
  const candidates = candidatesAfterClose({ ...vote, result });
  const placeId = drawWinner(candidates);
  return {
    placeId,
    how: candidates.length > 1 ? 'draw' : 'count',
    by: uid,
    changes: {
      status: 'settled',
      result,
      draw: { candidates, placeId, calledBy: uid, drawnAt: now },
    },
  };
}

/** A repeat, or a call that lost a race, finds the work done. */
function isUndecided(state: VoteState, demand: Demand | undefined) {
  if (demand?.to !== 'settle') {
    return state.vote.status === 'open';
  }
  const obstacle = obstacleToSettling(state);
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  return canSettle(state, demand.uid);
}

/**
 * The one transaction that ends a vote: on demand, or else only if it is due. It reads the ballots
 * and writes the status together, and the rules read that status, so every stored ballot is counted.
 */
export const concludeVote = (server: Server, key: VoteKey, demand?: Demand) =>
  server.db.transaction(async tx => {
    const state = demand
      ? await readVoteAsDecider(server, tx, key, demand.uid)
      : await readVoteState(server, tx, key);
    if (!state || !isUndecided(state, demand)) {
      return;
    }
    const result =
      state.vote.result ?? (await finalCount(server, tx, state, demand));
    if (result) {
      const verdict =
        demand?.to === 'settle'
          ? byDraw(state, result, demand)
          : byCount(result, demand);
      setWinner(server, tx, state, verdict);
    }
  });
