import type { BallotCard } from '../../../domain';
import { Cautions, FactLine } from '../../places';

/** Why a place is on the ballot, and what to ask about. */
export function CardNotes({ card }: { card: BallotCard }) {
  return (
    <>
      <FactLine icon="heart" tone="action">
        {card.reason}
      </FactLine>
      <Cautions cautions={card.cautions} />
    </>
  );
}
