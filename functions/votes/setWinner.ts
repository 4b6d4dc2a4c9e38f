import type { Transaction } from 'firebase-admin/firestore';
import {
  followDinner,
  rememberWinner,
  type News,
  type Vote,
} from '../../domain';
import { postNews } from '../chat/postNews';
import type { Server } from '../core/server';
import { seatDinner } from '../dinners/seatDinner';
import { changeGroup } from '../groups/changeGroup';
import type { StoredVoteState } from './voteState';

export interface Verdict {
  placeId: string;
  how: Extract<News, { type: 'winner' }>['how'];
  /** Null when the deadline or the last ballot decided. */
  by: string | null;
  /** What else the vote records with it. */
  changes: Partial<Pick<Vote, 'status' | 'result' | 'draw' | 'passedOver'>>;
}

/** The only code that sets or changes a winner. Whatever follows the winner follows it from here. */
export function setWinner(
  server: Server,
  tx: Transaction,
  state: StoredVoteState,
  { placeId, how, by, changes }: Verdict,
) {
  const { group, vote, dinner } = state;
  // A second vote on one date takes the first's place.
  const recentWinners = dinner
    ? followDinner(group.recentWinners, {
        before: dinner,
        after: { ...dinner, voteId: vote.id },
      })
    : group.recentWinners;
  tx.update(server.db.votes(group.id).doc(vote.id), {
    ...changes,
    winnerPlaceId: placeId,
  });
  seatDinner(server, tx, state, placeId);
  changeGroup(server, tx, group.id, {
    recentWinners: rememberWinner({ recentWinners }, vote, placeId),
  });
  postNews(server, tx, group.id, by, {
    type: 'winner',
    voteId: vote.id,
    placeId,
    how,
  });
}
