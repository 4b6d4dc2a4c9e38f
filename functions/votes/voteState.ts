import type { Transaction } from 'firebase-admin/firestore';
import {
  deciderOf,
  hasOpened,
  Refusal,
  type Group,
  type VoteKey,
  type VoteState,
} from '../../domain';
import type { Server } from '../core/server';
import { readGroupAs } from '../groups/readGroupAs';

export interface StoredVoteState extends VoteState {
  group: Group;
}

async function readVoteIn(
  { db, now }: Server,
  tx: Transaction,
  group: Group,
  voteId: string,
): Promise<StoredVoteState | undefined> {
  const vote = (await tx.get(db.votes(group.id).doc(voteId))).data();
  if (!vote || !hasOpened(vote)) {
    return undefined;
  }
  const hasDinner = vote.eventId !== null || vote.winnerPlaceId !== null;
  const dinner = hasDinner
    ? (await tx.get(db.dinners(group.id).doc(vote.dinnerId))).data()
    : undefined;
  return { group, vote, dinner, now: now() };
}

/** Undefined when the vote never opened or its group is gone. */
export async function readVoteState(
  server: Server,
  tx: Transaction,
  { groupId, voteId }: VoteKey,
) {
  const group = (await tx.get(server.db.groups().doc(groupId))).data();
  return group && readVoteIn(server, tx, group, voteId);
}

/** The same, for the one person who may close, settle or switch. */
export async function readVoteAsDecider(
  server: Server,
  tx: Transaction,
  { groupId, voteId }: VoteKey,
  uid: string,
) {
  const group = await readGroupAs(server, groupId, uid, tx);
  const state = await readVoteIn(server, tx, group, voteId);
  if (!state) {
    throw new Refusal('notFound');
  }
  if (deciderOf(state) !== uid) {
    throw new Refusal('notStarter');
  }
  return state;
}

export const openVotesOf = ({ db }: Server, groupId: string) =>
  db.votes(groupId).where('status', '==', 'open');
