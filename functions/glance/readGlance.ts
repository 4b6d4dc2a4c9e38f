import {
  glanceAtVote,
  hasOpened,
  reasonToClose,
  restingGlances,
  type Vote,
  type VoteKey,
  type VoteScene,
} from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { findGroupAs } from '../groups/readGroupAs';
import { isSwitchedOn } from '../notifications/isSwitchedOn';
import { closeIfDue } from '../votes/closeIfDue';
import { chooseVote } from './chooseVote';

const readVote = async ({ db }: Server, { groupId, voteId }: VoteKey) =>
  (await db.votes(groupId).doc(voteId).get()).data();

async function readScene(
  server: Server,
  userId: string,
  vote: Vote | undefined,
): Promise<VoteScene | undefined> {
  if (!vote || !hasOpened(vote)) {
    return undefined;
  }
  const { db } = server;
  const { id: voteId, groupId, dinnerId } = vote;
  const isOpen = vote.status === 'open';
  const [group, deck, ballots, draft, dinner, isWanted] = await Promise.all([
    findGroupAs(server, groupId, userId),
    db.decks(groupId).doc(voteId).get(),
    isOpen ? db.ballots({ groupId, voteId }).get().then(recordsOf) : [],
    isOpen ? db.drafts(userId).doc(voteId).get() : undefined,
    isOpen ? undefined : db.dinners(groupId).doc(dinnerId).get(),
    isOpen && isSwitchedOn(server, userId, { topic: 'votes', groupId }),
  ]);
  return group && !dinner?.data()?.isSkipped
    ? {
        userId,
        group,
        vote,
        cards: deck.data()?.cards ?? [],
        ballots,
        draft: draft?.data(),
        dinner: dinner?.data(),
        isMuted: !isWanted,
      }
    : undefined;
}

/** A surface may not ask again for a long time, so it is not left waiting for the sweep. */
async function closedIfDue(server: Server, scene: VoteScene) {
  const { userId, vote, ballots } = scene;
  if (vote.status !== 'open' || !reasonToClose(vote, ballots, server.now())) {
    return scene;
  }
  const key = { groupId: vote.groupId, voteId: vote.id };
  await closeIfDue(server, key);
  return readScene(server, userId, await readVote(server, key));
}

/** That vote, or with no key the one that matters most to this person now. */
export async function readGlance(server: Server, uid: string, key?: VoteKey) {
  const vote = await (key ? readVote(server, key) : chooseVote(server, uid));
  const found = await readScene(server, uid, vote);
  const scene = found && (await closedIfDue(server, found));
  return scene
    ? glanceAtVote(scene, server.linkOrigin, server.now())
    : restingGlances.noVote;
}
