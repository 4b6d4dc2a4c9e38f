import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  areRivalVotes,
  hasOpened,
  planDayOf,
  Refusal,
  whoAnswered,
  type Deck,
  type Group,
  type Vote,
  type VoteStart,
} from '../../domain';
import { postNews } from '../chat/postNews';
import { recordsOf } from '../core/database';
import { readIn } from '../core/readIn';
import type { Server } from '../core/server';
import { changeGroup } from '../groups/changeGroup';
import { readGroupAs } from '../groups/readGroupAs';
import { readPlannedDinner } from '../plans/plannedDinner';
import { sitOut } from './followRsvp';
import { openVotesOf } from './voteState';

/** The starter's group, and this vote or a rival if one has opened already. */
export async function checkStart(server: Server, vote: Vote, tx?: Transaction) {
  const ref = server.db.votes(vote.groupId).doc(vote.id);
  const openVotes = openVotesOf(server, vote.groupId);
  const [group, stored, open] = await Promise.all([
    readGroupAs(server, vote.groupId, vote.starterId, tx),
    readIn(tx, ref),
    readIn(tx, openVotes),
  ]);

  const same = stored.data();
  const earlier =
    same && hasOpened(same)
      ? same
      : recordsOf(open).find(other => areRivalVotes(vote, other));
  return { group, earlier };
}

/** Takes the starter to the vote that opened first. */
export const sendTo = (earlier: Vote, wanted: Vote): VoteStart => ({
  outcome: earlier.id === wanted.id ? 'started' : 'alreadyOpen',
  voteId: earlier.id,
});

/** A planned dinner may have changed while its ballot was built. This reads it again, and then writes. */
async function joinDinner(
  server: Server,
  tx: Transaction,
  group: Group,
  vote: Vote,
) {
  const date = planDayOf(vote.dinnerId);
  if (!date) {
    return;
  }
  const { dinner, isStored, change } = await readPlannedDinner(
    server,
    group.id,
    date,
    tx,
  );
  if (dinner.mealAt !== vote.mealAt) {
    throw new Refusal('dateMoved');
  }
  if (!isStored) {
    change(tx, {});
  }
  for (const userId of whoAnswered(group, dinner, 'notGoing')) {
    sitOut(server, tx, vote, userId);
  }
}

function dealCards(
  server: Server,
  tx: Transaction,
  group: Group,
  { id: voteId, starterId, mode, filters }: Vote,
  deck: Deck,
) {
  tx.set(server.db.decks(group.id).doc(voteId), deck);
  postNews(server, tx, group.id, starterId, { type: 'voteStarted', voteId });
  // Every member listens to the group, so it is written only when it changes.
  if (mode !== group.lastMode || !isEqual(filters, group.lastFilters)) {
    changeGroup(server, tx, group.id, {
      lastFilters: filters,
      lastMode: mode,
    });
  }
}

/**
 * Stores a vote that is building, has failed or, with its deck, opens. Of two rivals the first to
 * open wins, so nobody is sent to a vote that then fails, and a build that crashed blocks no other.
 */
export const storeVote = (server: Server, vote: Vote, deck?: Deck) =>
  server.db.transaction(async tx => {
    const ref = server.db.votes(vote.groupId).doc(vote.id);
    const { group, earlier } = await checkStart(server, vote, tx);
    if (earlier) {
      if (earlier.id !== vote.id) {
        tx.delete(ref);
      }
      return sendTo(earlier, vote);
    }

    if (deck) {
      await joinDinner(server, tx, group, vote);
    }
    tx.set(ref, { ...vote, memberIds: group.memberIds });
    if (deck) {
      dealCards(server, tx, group, vote, deck);
    }
    return undefined;
  });
