import { omit } from 'es-toolkit';
import type { Place } from '../places/records';
import type { FilterName } from './filters';

export interface Caution {
  severity: 'warning' | 'conflict';
  /** "Shellfish allergy: ask the restaurant" */
  text: string;
}

/** A place as it stands on a ballot. */
export interface BallotCard extends Place {
  distanceKm: number;
  /** Why it is there: "3 of you love Italian". */
  reason: string;
  cautions: Caution[];
}

/** The place alone, without what one group's ballot says of it. */
export const placeOnCard = (card: BallotCard): Place =>
  omit(card, ['distanceKm', 'reason', 'cautions']);

export interface BallotFailure {
  cause: 'noMatch' | 'googleUnavailable' | 'tookTooLong';
  /** The filter that kept the most places out. */
  loosen?: FilterName;
}
