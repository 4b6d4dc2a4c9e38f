import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  cardFor,
  placeOnCard,
  type BallotCard,
  type Dinner,
  type Vote,
} from '../../domain';
import type { Server } from '../core/server';
import { readTastes } from './readTastes';

/** Reasons and cautions follow whoever is coming. It reads now, and returns the write for when the transaction's reads are done. */
export async function prepareCardNotes(
  server: Server,
  tx: Transaction,
  vote: Vote,
  dinner: Dinner | undefined,
) {
  const [deck, members] = await Promise.all([
    tx.get(server.db.decks(vote.groupId).doc(vote.id)),
    readTastes(server, vote, dinner),
  ]);
  const dealt = deck.data()?.cards ?? [];
  const cards = dealt.map(card => cardFor(card, members));
  return () => {
    if (!isEqual(cards, dealt)) {
      tx.update(deck.ref, { cards });
    }
  };
}

/** While Google was naming the photos, the cards' notes may have changed, or the dinner been called off. */
export const addPhotos = ({ db }: Server, vote: Vote, pictured: BallotCard[]) =>
  db.transaction(async tx => {
    const deck = await tx.get(db.decks(vote.groupId).doc(vote.id));
    const cards = deck.data()?.cards.map((card, position) => ({
      ...card,
      ...placeOnCard(pictured[position] ?? card),
    }));
    if (cards) {
      tx.update(deck.ref, { cards });
    }
  });
