import type { BallotCard, Place } from '../../../domain';
import { Cautions, FactLine, OpenStatus } from '../../places';

interface Props {
  place: Place | BallotCard;
  mealAt: number;
}

/** A place's hours at the meal and, while its card lasts, why it is on the ballot and what to ask about. */
export function CardNotes({ place, mealAt }: Props) {
  return (
    <>
      <OpenStatus place={place} at={mealAt} />
      {'reason' in place && (
        <>
          <FactLine icon="heart" tone="action">
            {place.reason}
          </FactLine>
          <Cautions cautions={place.cautions} />
        </>
      )}
    </>
  );
}
