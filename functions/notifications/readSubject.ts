import type { Vote, VoteSubject } from '../../domain';
import type { Server } from '../core/server';

/** Undefined once the group is gone. */
export async function readSubject(
  { db }: Server,
  vote: Vote,
): Promise<VoteSubject | undefined> {
  const [stored, deck] = await Promise.all([
    db.groups().doc(vote.groupId).get(),
    db.decks(vote.groupId).doc(vote.id).get(),
  ]);
  const group = stored.data();
  return group && { group, vote, cards: deck.data()?.cards ?? [] };
}
